import {
  api,
  type Balance,
  formatWon,
  type Outlook,
  type Role,
  unpaidKrw,
  waitingKrw,
} from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { Button, Card, Divider, IconDisc, Notice, type IconName } from '@/components';
import type { Tone } from '@/constants';
import { useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { usePolling } from '../hooks/useFreshness';
import { seoulToday } from '../hooks/useSeoulTime';
import { MoneyRow } from '../parts/MoneyRow';
import { payoutMessages } from './messages';

interface OutlookCardProps {
  role: Role;
  balance: Balance;
  children?: ReactNode;
}

const disc = (name: IconName, tone: Tone): ReactElement => (
  <IconDisc size={36} name={name} tone={tone} />
);

/** Answers "when do I get it", nearest money first. The figures are live; their days follow. */
export function OutlookCard({ role, balance, children }: OutlookCardProps): ReactElement {
  const text = useMessages(payoutMessages);
  const formats = useFormats();
  const { data: outlook } = useApiQuery(
    api.getOutlook,
    { query: { role } },
    { ...usePolling(), persist: true },
  );
  const { pendingKrw, payableKrw, setAsideKrw } = balance;
  const payday = outlook?.nextPayday;
  const waits = [
    ...(outlook?.releases ?? []).map(({ day, amountKrw }) =>
      day === seoulToday()
        ? text.payableToday(formatWon(amountKrw))
        : text.payableOn(formatWon(amountKrw), formats.day(day)),
    ),
    ...(outlook?.heldKrw ? [text.held(formatWon(outlook.heldKrw))] : []),
  ];

  return (
    <Card>
      {setAsideKrw > 0 && (
        <MoneyRow
          leading={disc('paper-plane', 'primary')}
          label={text.onItsWay}
          amount={formatWon(setAsideKrw)}
          hint={text.onItsWayHint}
        />
      )}
      <MoneyRow
        isTotal
        leading={disc('wallet', 'gold')}
        label={payableKrw < 0 ? text.owedBack : text.payable}
        amount={formatWon(payableKrw)}
        tone={payableKrw < 0 ? 'danger' : 'gold'}
        hint={outlook && (payday ? text.nextPayday(formats.day(payday)) : text.noPayday)}
      />
      {payableKrw < 0 && <Notice message={text.owedBackHint[role](formatWon(-payableKrw))} />}
      {outlook && unpaidKrw(balance) > 0 && <Obstacle outlook={outlook} />}
      <Divider />
      <MoneyRow
        leading={disc('calendar', 'primary')}
        label={text.waiting}
        amount={formatWon(waitingKrw(balance))}
        hint={waits.join('\n') || text.waitingHint}
      />
      <MoneyRow
        leading={disc('hourglass', 'warning')}
        label={text.pending}
        amount={formatWon(pendingKrw)}
        hint={text.pendingHint}
      />
      {children}
    </Card>
  );
}

const REMEDIES = { no_account: 'Payouts', no_business: 'SellerSetup' } as const;

function Obstacle({ outlook: { obstacle } }: { outlook: Outlook }): ReactElement | null {
  const text = useMessages(payoutMessages);
  const navigation = useAppNavigation();
  if (!obstacle) return null;
  const add = (obstacle === 'no_account' || obstacle === 'no_business') && (
    <Button
      compact
      variant="plain"
      tone="warning"
      label={text.add}
      onPress={() => navigation.navigate(REMEDIES[obstacle])}
    />
  );
  return <Notice tone="warning" message={text.obstacles[obstacle]} action={add} />;
}
