import {
  api,
  formatWon,
  type Localized,
  outsidePayoutSchema,
  type Payee,
  type PayeeFilter,
  type PayoutObstacle,
  unpaidKrw,
} from '@bogosa/contract';
import type { ReactNode } from 'react';

import { DialogButton } from '../../parts/Dialog';
import { Field } from '../../parts/Field';
import { Form } from '../../parts/Form';
import { PagedList } from '../../parts/PagedList';
import { Summary } from '../../parts/Summary';
import { Tag } from '../../parts/Tag';
import { call } from '../../services/api';
import { useTranslator } from '../../text/language';
import { memberLabel } from '../../text/members';
import { REFERENCE } from './PayoutList';
import { VERIFY_ACCOUNT, VerifyAccount } from './VerifyAccount';

const EMPTY = {
  owed: { en: 'Nobody is owed anything.', ko: '지급할 금액이 없어요.' },
  unverified: { en: 'No account is waiting for a check.', ko: '확인할 계좌가 없어요.' },
  all: { en: 'There are no creators or sellers yet.', ko: '아직 크리에이터나 판매자가 없어요.' },
};

const OBSTACLES: Record<PayoutObstacle, Localized> = {
  suspended: { en: 'Suspended', ko: '이용 정지' },
  no_account: { en: 'No account', ko: '계좌 없음' },
  unverified: { en: 'Not verified', ko: '확인 전' },
  no_business: { en: 'No business details', ko: '사업자 정보 없음' },
};

const PAID_OUTSIDE = { en: 'Paid outside', ko: '별도 지급 기록' };

function PaidOutside({ payee, onClose }: { payee: Payee; onClose(): void }): ReactNode {
  const { t } = useTranslator();
  return (
    <Form
      schema={outsidePayoutSchema}
      initial={{ reference: '' }}
      submitLabel={{ en: 'Record', ko: '기록' }}
      submit={(body, { idempotencyKey }) =>
        call(api.recordOutsidePayout, { params: { id: payee.id }, body, idempotencyKey })
      }
      onClose={onClose}
    >
      <p>
        {t({
          en: `Only for sales that you have already paid @${payee.handle} without a run. Runs then pay that much less. It cannot be undone.`,
          ko: `@${payee.handle} 님에게 정산 없이 이미 보낸 판매 대금만 기록해 주세요. 그만큼 정산에서 빠지고, 되돌릴 수 없어요.`,
        })}
      </p>
      <Field name="amountKrw" type="number" label={{ en: 'Amount (₩)', ko: '금액(원)' }} />
      <Field name="reference" label={REFERENCE} />
    </Form>
  );
}

function PayeeCard({ payee }: { payee: Payee }): ReactNode {
  const { t } = useTranslator();
  const { account, obstacle, creator, seller } = payee;
  const [owed, paidOut] = [payee.owedKrw, payee.paidOutKrw].map(formatWon);
  return (
    <>
      <Summary
        title={memberLabel(payee)}
        detail={
          account
            ? `${account.bankName} ${account.accountMasked} · ${account.holderName}`
            : { en: 'Has not added a payout account', ko: '정산 계좌를 등록하지 않았어요' }
        }
      >
        {account?.verified && <Tag label={{ en: 'Verified', ko: '확인됨' }} tone="good" />}
        {obstacle && <Tag label={OBSTACLES[obstacle]} tone="waiting" />}
      </Summary>
      <div className="row">
        <div className="grow">
          <p className="figure">{formatWon(creator.payableKrw + seller.payableKrw)}</p>
          <p className="muted">
            {t({
              en: `Payable now · ${owed} settled and unpaid · ${paidOut} paid so far`,
              ko: `지급 가능 · 확정 후 미지급 ${owed} · 누적 지급 ${paidOut}`,
            })}
          </p>
        </div>
        {unpaidKrw(seller) > seller.setAsideKrw && (
          <DialogButton label={PAID_OUTSIDE} look="plain">
            {(close) => <PaidOutside payee={payee} onClose={close} />}
          </DialogButton>
        )}
        {account?.verified === false && (
          <DialogButton label={VERIFY_ACCOUNT}>
            {(close) => <VerifyAccount payee={payee} onClose={close} />}
          </DialogButton>
        )}
      </div>
    </>
  );
}

export function Payees({ filter }: { filter: PayeeFilter }): ReactNode {
  return (
    <PagedList
      queryKey={['payees', filter]}
      load={(cursor) => call(api.listPayees, { query: { filter, cursor } })}
      empty={EMPTY[filter]}
    >
      {(payee) => <PayeeCard payee={payee} />}
    </PagedList>
  );
}
