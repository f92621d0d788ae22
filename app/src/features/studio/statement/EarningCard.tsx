import { EARNING_STATUS_NAMES, formatWon, lineTotalKrw, type Earning } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Card, Column, Icon, Row, Tag, Text } from '@/components';
import { radius, space } from '@/constants';
import { makeStyles, useLocalize, useMessages } from '@/context';
import { STATUS_LOOKS } from '../looks';
import { messages } from '../messages';
import { EarningHistory } from './EarningHistory';
import { statementMessages } from './messages';

/** A row of the statement: the sum that gave the amount, and everything that has happened to it. */
export function EarningCard({ earning }: { earning: Earning }): ReactElement {
  const styles = useStyles();
  const text = useMessages(statementMessages);
  const { untitled } = useMessages(messages);
  const localize = useLocalize();
  const { status, unitPriceKrw, ratePercent, amountKrw } = earning;
  const isVoided = status === 'voided';
  const qty = isVoided ? earning.qty : earning.keptQty;
  const isRounded = amountKrw * 100 < lineTotalKrw({ unitPriceKrw, qty }) * ratePercent;
  const caption = earning.videoCaption || untitled;

  return (
    <Card role="article">
      <Row gap="md" align="flex-start">
        <Column grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {earning.productTitle}
          </Text>
          <Row gap="xs">
            <Icon name="play-circle" size={14} tone="muted" />
            <Text variant="caption" tone="muted" numberOfLines={1} style={styles.fill}>
              {earning.isVideoRemoved ? text.removedVideo(caption) : caption}
            </Text>
          </Row>
          <Text variant="caption" tone="muted">
            {text.order(earning.orderNumber)}
          </Text>
        </Column>
        <Tag {...STATUS_LOOKS[status]} label={localize(EARNING_STATUS_NAMES[status])} />
      </Row>
      <Row wrap gap="none" justify="space-between" style={styles.sum}>
        <Text variant="secondary" tone="muted">
          {`${formatWon(unitPriceKrw)} × ${qty} × ${ratePercent}% = `}
          <Text weight="800" tone={isVoided ? 'muted' : 'gold'} style={isVoided && styles.struck}>
            {formatWon(amountKrw)}
          </Text>
        </Text>
        {isRounded && (
          <Text variant="caption" tone="muted">
            {text.roundedDown}
          </Text>
        )}
      </Row>
      <EarningHistory earning={earning} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  sum: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.thumb,
    backgroundColor: colors.page,
    columnGap: space.sm,
  },
  struck: { textDecorationLine: 'line-through' },
}));
