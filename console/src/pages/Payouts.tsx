import { api, formatWon, type Payee, type PayeeFilter } from '@bogosa/contract';
import { type ReactNode, useState } from 'react';

import { Chips } from '../parts/Chips';
import { DialogButton } from '../parts/Dialog';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { Summary } from '../parts/Summary';
import { Tag } from '../parts/Tag';
import { call } from '../services/api';
import { useTranslator } from '../text/language';
import { VERIFY_ACCOUNT, VerifyAccount } from './PayoutDialogs';

const FILTERS = {
  owed: { en: 'Owed', ko: '지급 대상' },
  unverified: { en: 'To verify', ko: '계좌 확인 전' },
  all: { en: 'All creators', ko: '전체' },
};
const EMPTY = {
  owed: { en: 'Nobody is owed anything.', ko: '지급할 수익이 없어요.' },
  unverified: { en: 'No account is waiting for a check.', ko: '확인할 계좌가 없어요.' },
  all: { en: 'There are no creators yet.', ko: '아직 크리에이터가 없어요.' },
};

function PayeeCard({ payee }: { payee: Payee }): ReactNode {
  const { t } = useTranslator();
  const { account, owedKrw } = payee;
  const paidOut = formatWon(payee.paidOutKrw);
  return (
    <>
      <Summary
        title={`${payee.displayName} @${payee.handle}`}
        detail={
          account
            ? `${account.bankName} ${account.accountMasked} · ${account.holderName}`
            : { en: 'Has not added a payout account', ko: '정산 계좌를 등록하지 않았어요' }
        }
      >
        {account?.verified && <Tag label={{ en: 'Verified', ko: '확인됨' }} tone="good" />}
        {account?.verified === false && (
          <Tag label={{ en: 'Not verified', ko: '확인 전' }} tone="waiting" />
        )}
      </Summary>
      <div className="row">
        <div className="grow">
          <p className="figure">{formatWon(owedKrw)}</p>
          <p className="muted">
            {t({
              en: `Owed now · ${paidOut} paid so far`,
              ko: `지급할 금액 · 누적 지급 ${paidOut}`,
            })}
          </p>
        </div>
        {account?.verified === false && (
          <DialogButton label={VERIFY_ACCOUNT}>
            {(close) => <VerifyAccount payee={payee} onClose={close} />}
          </DialogButton>
        )}
      </div>
    </>
  );
}

export function Payouts(): ReactNode {
  const [filter, setFilter] = useState<PayeeFilter>('owed');
  return (
    <>
      <Intro
        hint={{
          en: 'A creator is owed their settled earnings. Make the transfer at your bank, then record it here.',
          ko: '확정된 수익이 지급 대상이에요. 은행에서 이체한 뒤 여기에 기록해 주세요.',
        }}
      />
      <Chips labels={FILTERS} chosen={filter} onChoose={setFilter} />
      <PagedList
        queryKey={['payees', filter]}
        load={(cursor) => call(api.listPayees, { query: { filter, cursor } })}
        empty={EMPTY[filter]}
      >
        {(payee) => <PayeeCard payee={payee} />}
      </PagedList>
    </>
  );
}
