import { totalKrw } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Text, type ButtonProps } from '@/components';
import { useMessages } from '@/context';
import { Totals } from '@/features/orders';
import { useOnline } from '@/services/online';
import type { CheckedLine } from '../lines';
import { messages } from '../messages';

/** The total, and a button that waits for a connection and for every line to be in order. */
export function BasketFooter({
  lines,
  disabled,
  ...button
}: ButtonProps & { lines: CheckedLine[] }): ReactElement {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const hasProblem = lines.some(({ problem }) => problem);
  return (
    <>
      <Totals totalKrw={totalKrw(lines.map(({ item }) => item))} />
      {hasProblem && (
        <Text role="alert" variant="label" tone="warning" align="center">
          {text.checkMarked}
        </Text>
      )}
      <Button disabled={disabled || hasProblem || !isOnline} {...button} />
    </>
  );
}
