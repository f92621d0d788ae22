import { api, type FullAccount, type Payee } from '@bogosa/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Confirmation } from '../../parts/Action';
import { Button } from '../../parts/Button';
import { Problem } from '../../parts/Problem';
import { call } from '../../services/api';
import { common } from '../../text/common';
import { useTranslator } from '../../text/language';

export const VERIFY_ACCOUNT = { en: 'Verify account', ko: '계좌 확인' };

interface PayoutDialogProps {
  payee: Payee;
  onClose(): void;
}

function WithFullAccount({
  payee,
  onClose,
  children,
}: PayoutDialogProps & { children(account: FullAccount): ReactNode }): ReactNode {
  const { t } = useTranslator();
  // Read once for each opening: every read is logged, and the number must not change unnoticed.
  const { data: account, error } = useQuery({
    queryKey: ['full account', payee.id],
    queryFn: () => call(api.revealPayoutAccount, { params: { id: payee.id } }),
    staleTime: 'static',
    gcTime: 0,
  });
  if (!account) {
    return (
      <>
        {error ? <Problem error={error} /> : <p role="status">{t(common.loading)}</p>}
        <Button label={common.cancel} onClick={onClose} />
      </>
    );
  }
  return (
    <>
      <div className="inset">
        <strong>{`${account.bankName} ${account.accountNumber}`}</strong>
        <p>{`${account.holderName} (@${payee.handle})`}</p>
      </div>
      {children(account)}
    </>
  );
}

export function VerifyAccount({ payee, onClose }: PayoutDialogProps): ReactNode {
  const { t } = useTranslator();
  return (
    <WithFullAccount payee={payee} onClose={onClose}>
      {({ revision }) => (
        <>
          <p className="muted">
            {t({
              en: "Check at your bank that the holder's name matches this number.",
              ko: '은행에서 계좌번호와 예금주가 일치하는지 확인해 주세요.',
            })}
          </p>
          <Confirmation
            label={VERIFY_ACCOUNT}
            look="primary"
            run={() =>
              call(api.verifyPayoutAccount, { params: { id: payee.id }, body: { revision } })
            }
            onClose={onClose}
          />
        </>
      )}
    </WithFullAccount>
  );
}
