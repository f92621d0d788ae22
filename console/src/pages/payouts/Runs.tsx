import { api, formatWon, PAYOUT_STATUSES, type PayoutRun, transferSchema } from '@bogosa/contract';
import { type ReactNode, useState } from 'react';

import { Action } from '../../parts/Action';
import { Button } from '../../parts/Button';
import { DialogButton } from '../../parts/Dialog';
import { Field } from '../../parts/Field';
import { Form } from '../../parts/Form';
import { Intro } from '../../parts/Intro';
import { PagedList } from '../../parts/PagedList';
import { Summary } from '../../parts/Summary';
import { Tag } from '../../parts/Tag';
import { call, download } from '../../services/api';
import { useTranslator } from '../../text/language';
import { PaydayCard } from './PaydayCard';
import { PayoutList, REFERENCE, STATUS_TAGS } from './PayoutList';

const MARK_ALL_PAID = { en: 'Mark all paid', ko: '모두 지급 완료' };

function MarkAllPaid({ run, onClose }: { run: PayoutRun; onClose(): void }): ReactNode {
  const { t } = useTranslator();
  // What is on show is what is marked, even if the list behind is read again meanwhile.
  const [{ count, amountKrw }] = useState(run.open);
  return (
    <Form
      schema={transferSchema}
      initial={{ reference: '' }}
      submitLabel={MARK_ALL_PAID}
      submit={({ reference }) =>
        call(api.markRunPaid, { params: { id: run.id }, body: { reference, openCount: count } })
      }
      onClose={onClose}
    >
      <p className="figure">{formatWon(amountKrw)}</p>
      <p>
        {t({
          en: `Transfers: ${count}. If the bank refused any, mark those failed first.`,
          ko: `이체 ${count}건. 은행에서 거절된 건이 있으면 먼저 실패로 기록해 주세요.`,
        })}
      </p>
      <Field name="reference" label={REFERENCE} />
    </Form>
  );
}

function RunCard({ run }: { run: PayoutRun }): ReactNode {
  const { t, time } = useTranslator();
  const [isListed, setListed] = useState(false);
  const { id, open, openedBy, downloadedBy, downloadedAt } = run;
  const downloaded = downloadedAt && `${downloadedBy}, ${time(downloadedAt)}`;
  return (
    <>
      <Summary
        title={time(run.createdAt)}
        detail={{ en: `Opened by ${openedBy}`, ko: `시작: ${openedBy}` }}
      >
        {PAYOUT_STATUSES.filter((status) => run[status].count > 0).map((status) => {
          const { label, tone } = STATUS_TAGS[status];
          const sum = `${run[status].count} · ${formatWon(run[status].amountKrw)}`;
          const text = { en: `${label.en}: ${sum}`, ko: `${label.ko}: ${sum}` };
          return <Tag key={status} label={text} tone={tone} />;
        })}
      </Summary>
      {run.suspendedCount > 0 && (
        <p className="problem">
          {t({
            en: `Suspended since the run opened: ${run.suspendedCount}. To hold their money, mark them failed before the file goes to the bank.`,
            ko: `정산을 시작한 뒤 이용 정지된 회원이 ${run.suspendedCount}명 있어요. 지급을 보류하려면 파일을 은행에 보내기 전에 실패로 기록해 주세요.`,
          })}
        </p>
      )}
      {open.count > 0 && downloaded && (
        <p className="inset">
          {t({
            en: `Bank file downloaded by ${downloaded}. Send it to the bank only once.`,
            ko: `이체 파일을 내려받았어요(${downloaded}). 은행에는 한 번만 보내 주세요.`,
          })}
        </p>
      )}
      <div className="row">
        {open.count > 0 && (
          <>
            <Action
              label={
                downloaded
                  ? { en: 'Download again', ko: '다시 내려받기' }
                  : { en: 'Download bank file', ko: '이체 파일 내려받기' }
              }
              look={downloaded ? undefined : 'primary'}
              run={() => download(api.downloadBankFile, { params: { id }, body: { downloadedAt } })}
            />
            <DialogButton label={MARK_ALL_PAID} look={downloaded ? 'primary' : undefined}>
              {(close) => <MarkAllPaid run={run} onClose={close} />}
            </DialogButton>
          </>
        )}
        <Button
          label={
            isListed
              ? { en: 'Hide payouts', ko: '내역 접기' }
              : { en: 'Show payouts', ko: '내역 보기' }
          }
          look="plain"
          aria-expanded={isListed}
          onClick={() => setListed(!isListed)}
        />
      </div>
      {isListed && <PayoutList runId={id} />}
    </>
  );
}

export function Runs(): ReactNode {
  return (
    <>
      <Intro
        hint={{
          en: 'A run sets aside what each verified creator and seller can be paid. Give its file to your bank, then mark what was paid.',
          ko: '정산을 시작하면 계좌가 확인된 크리에이터와 판매자에게 보낼 금액을 떼어 둬요. 이체 파일을 은행에 보낸 뒤 결과를 기록해 주세요.',
        }}
      >
        <Action
          label={{ en: 'Open a run', ko: '정산 시작' }}
          look="primary"
          run={() => call(api.openPayoutRun)}
        />
      </Intro>
      <PaydayCard />
      <PagedList
        queryKey={['payout runs']}
        load={(cursor) => call(api.listPayoutRuns, { query: { cursor } })}
        empty={{ en: 'No runs yet.', ko: '아직 정산이 없어요.' }}
      >
        {(run) => <RunCard run={run} />}
      </PagedList>
    </>
  );
}
