import { formatWon, REFUND_REASON_TEXTS, SECOND_MS, type Earning } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Text, type IconName } from '@/components';
import type { Tone } from '@/constants';
import { useFormats, useLocalize, useMessages } from '@/context';
import { useSeoulTime } from '../hooks/useSeoulTime';
import { statementMessages } from './messages';

type HistoryStep = Earning['history'][number];

interface StepProps {
  icon: IconName;
  tone: Tone;
  label: string;
  time?: string;
}

const DONE = { icon: 'checkmark-circle', tone: 'primary' } as const;
const LOOKS: Partial<Record<HistoryStep['step'], Pick<StepProps, 'icon' | 'tone'>>> = {
  reduced: { icon: 'arrow-undo-circle', tone: 'danger' },
  voided: { icon: 'close-circle', tone: 'danger' },
};

/** All that has happened to an earning, and then what it waits for. */
export function EarningHistory({ earning }: { earning: Earning }): ReactElement {
  const text = useMessages(statementMessages);
  const formats = useFormats();
  const seoul = useSeoulTime();
  const localize = useLocalize();
  const { history, qty, tapSecond } = earning;
  const next = useNextStep(earning);

  const describe = ({ step, refund }: HistoryStep): string => {
    if (step === 'earned' && typeof tapSecond === 'number') {
      return text.tappedAt(formats.clock(tapSecond * SECOND_MS));
    }
    if (!refund) return text.steps[step];
    if (refund.units === qty) return localize(REFUND_REASON_TEXTS[refund.reason]);
    const units = (refund.reason === 'returned' ? text.returned : text.refunded)(refund.units, qty);
    return `${units}: ${formatWon(refund.fromKrw)} → ${formatWon(refund.toKrw)}`;
  };

  return (
    <Column gap="xs">
      {history.map((each, place) => (
        <Step
          key={place}
          {...(LOOKS[each.step] ?? DONE)}
          label={describe(each)}
          time={seoul.dayAndTime(each.at)}
        />
      ))}
      {next && <Step icon="ellipse-outline" tone="warning" label={next} />}
    </Column>
  );
}

function useNextStep(earning: Earning): string | null {
  const text = useMessages(statementMessages);
  const seoul = useSeoulTime();
  const { status, history, settlesBy, payableAt } = earning;
  if (status === 'voided' || history.some(({ step }) => step === 'paid_out')) return null;
  if (earning.payoutId) return text.onItsWay;
  if (earning.isHeld) return text.held;
  if (earning.isPayable) return text.payable;
  if (payableAt) return text.payableOn(seoul.day(payableAt));
  return settlesBy ? text.settlesBy(seoul.day(settlesBy)) : text.settlesOnDelivery;
}

function Step({ icon, tone, label, time }: StepProps): ReactElement {
  return (
    <Row accessible align="flex-start">
      <Icon name={icon} size={15} tone={tone} />
      <Text variant="caption" style={styles.fill}>
        {label}
      </Text>
      <Text variant="caption" tone="muted">
        {time}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
