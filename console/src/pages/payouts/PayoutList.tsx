import {
  api,
  failedTransferSchema,
  formatWon,
  type MemberPayout,
  type QueryOf,
  transferSchema,
} from '@bogosa/contract';
import { type ReactNode, useState } from 'react';

import { DialogButton } from '../../parts/Dialog';
import { Field } from '../../parts/Field';
import { Form } from '../../parts/Form';
import { PagedList } from '../../parts/PagedList';
import { SearchBox } from '../../parts/SearchBox';
import { Summary } from '../../parts/Summary';
import { Tag } from '../../parts/Tag';
import { call } from '../../services/api';
import { common } from '../../text/common';
import { useTranslator } from '../../text/language';
import { memberLabel } from '../../text/members';

export const REFERENCE = { en: 'Transfer reference', ko: '이체 거래번호' };
const MARK_PAID = { en: 'Mark paid', ko: '지급 완료' };
const MARK_FAILED = { en: 'Mark failed', ko: '이체 실패' };

export const STATUS_TAGS = {
  open: { label: { en: 'To transfer', ko: '이체 대기' }, tone: 'waiting' },
  paid: { label: { en: 'Paid', ko: '지급 완료' }, tone: 'good' },
  failed: { label: { en: 'Failed', ko: '실패' }, tone: 'bad' },
} as const;

function PayoutRow({ payout }: { payout: MemberPayout }): ReactNode {
  const { t, time } = useTranslator();
  const { status, accountMasked } = payout;
  const params = { id: payout.id };
  const title = `${formatWon(payout.amountKrw)} · ${memberLabel(payout)}`;
  const account = accountMasked
    ? `${payout.bankName} ${accountMasked} ${payout.holderName}`
    : t(
        payout.runId
          ? { en: 'Account deleted, so not in the bank file', ko: '탈퇴해서 이체 파일에서 빠져요' }
          : { en: 'Without a run', ko: '별도 지급' },
      );
  const ending = payout.endedAt && [time(payout.endedAt), payout.reference ?? payout.note];
  return (
    <Summary title={title} detail={[account, ending].flat().filter(Boolean).join(' · ')}>
      {status === 'open' ? (
        <>
          {payout.isSuspended && <Tag label={common.suspended} tone="bad" />}
          <DialogButton label={MARK_PAID} title={title}>
            {(close) => (
              <Form
                schema={transferSchema}
                initial={{ reference: '' }}
                submitLabel={MARK_PAID}
                submit={(body) => call(api.markPayoutPaid, { params, body })}
                onClose={close}
              >
                <Field name="reference" label={REFERENCE} />
              </Form>
            )}
          </DialogButton>
          <DialogButton label={MARK_FAILED} title={title} look="danger">
            {(close) => (
              <Form
                schema={failedTransferSchema}
                initial={{ note: '' }}
                submitLabel={MARK_FAILED}
                submit={(body) => call(api.markPayoutFailed, { params, body })}
                onClose={close}
              >
                <p>
                  {t({
                    en: 'Only if no money reached them: the next run pays it again.',
                    ko: '돈이 전달되지 않았을 때만 기록해 주세요. 다음 정산에서 다시 지급돼요.',
                  })}
                </p>
                <Field
                  name="note"
                  label={{ en: 'Why (the member sees this)', ko: '사유(회원에게 보여요)' }}
                />
              </Form>
            )}
          </DialogButton>
        </>
      ) : (
        <Tag {...STATUS_TAGS[status]} />
      )}
    </Summary>
  );
}

export function PayoutList(query: QueryOf<typeof api.findPayouts>): ReactNode {
  return (
    <PagedList
      queryKey={['payouts', query]}
      load={(cursor) => call(api.findPayouts, { query: { ...query, cursor } })}
      empty={{ en: 'No payouts found.', ko: '지급 내역이 없어요.' }}
    >
      {(payout) => <PayoutRow payout={payout} />}
    </PagedList>
  );
}

export function PayoutSearch(): ReactNode {
  const [q, setQ] = useState('');
  return (
    <>
      <SearchBox
        label={{ en: 'Reference or handle', ko: '거래번호 또는 아이디' }}
        value={q}
        onChange={setQ}
      />
      <PayoutList q={q} />
    </>
  );
}
