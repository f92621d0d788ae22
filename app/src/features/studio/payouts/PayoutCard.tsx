import { formatWon, type Payout, type PayoutStatus } from '@bogosa/contract';
import type { ComponentProps, ReactElement } from 'react';
import { Card, Column, Notice, Row, Tag, Text } from '@/components';
import { useFormats, useMessages } from '@/context';
import { payoutMessages } from './messages';

const LOOKS: Record<PayoutStatus, Omit<ComponentProps<typeof Tag>, 'label'>> = {
  open: { icon: 'paper-plane', tone: 'info' },
  paid: { icon: 'checkmark-circle', tone: 'primary' },
  failed: { icon: 'close-circle', tone: 'danger' },
};

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  const text = useMessages(payoutMessages);
  const formats = useFormats();
  const { status, creatorKrw, sellerKrw, earningCount, reference } = payout;
  const details = [
    earningCount > 0 && text.covers(earningCount),
    creatorKrw !== 0 && sellerKrw !== 0 && text.parts(formatWon(creatorKrw), formatWon(sellerKrw)),
    reference && text.reference(reference),
  ].filter(Boolean);
  return (
    <Card role="article">
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="section" weight="800" tone={status === 'failed' ? 'muted' : 'gold'}>
            {formatWon(payout.amountKrw)}
          </Text>
          <Tag {...LOOKS[status]} label={text.statuses[status]} />
        </Row>
        <Text variant="secondary">
          {formats.date(payout.endedAt ?? payout.createdAt)}
          {payout.accountMasked && ` · ${payout.bankName} ${payout.accountMasked}`}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" tone="muted">
            {details.join(' · ')}
          </Text>
        )}
      </Column>
      {status === 'failed' && <Notice tone="warning" message={text.failure(payout.note ?? '')} />}
    </Card>
  );
}
