import { formatWon, lineTotalKrw, type OrderLine } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { ProductLine, Text } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';

interface LineSummaryProps {
  line: OrderLine;
  /** When the line stands for a whole order: how many others there are, and the order's total. */
  whole?: { otherLines: number; totalKrw: number };
}

export function LineSummary({ line, whole }: LineSummaryProps): ReactElement {
  const text = useMessages(messages);
  const details = [
    line.option,
    text.quantity(line.qty),
    line.refundedQty && text.refundedUnits(line.refundedQty),
    whole?.otherLines && text.andMore(whole.otherLines),
  ];
  return (
    <ProductLine product={line}>
      <Text variant="secondary" tone="muted">
        {details.filter(Boolean).join(' · ')}
      </Text>
      <Text weight="800">{formatWon(whole?.totalKrw ?? lineTotalKrw(line))}</Text>
    </ProductLine>
  );
}
