import {
  EARNING_STATUS_NAMES,
  formatWon,
  lineTotalKrw,
  REFUND_REASON_TEXTS,
  type Earning,
} from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Card, Column, Icon, Row, Tag, Text, type IconName } from '@/components';
import { radius, space, type Tone } from '@/constants';
import { makeStyles, useFormats, useLocalize, useMessages } from '@/context';
import { STATUS_LOOKS } from '../looks';
import { messages } from '../messages';
import { moneyMessages } from '../moneyMessages';

/** A row of the statement: the sum that gave the amount, and everything that has happened to it. */
export function EarningCard({ earning }: { earning: Earning }): ReactElement {
  const styles = useStyles();
  const text = useMessages(moneyMessages);
  const { untitled } = useMessages(messages);
  const localize = useLocalize();
  const { status, unitPriceKrw, qty, ratePercent, amountKrw } = earning;
  const isVoided = status === 'voided';
  const isRounded = amountKrw * 100 < lineTotalKrw(earning) * ratePercent;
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
      <History earning={earning} />
    </Card>
  );
}

function History({ earning }: { earning: Earning }): ReactElement {
  const text = useMessages(moneyMessages);
  const formats = useFormats();
  const localize = useLocalize();
  const { history, status, settlesBy, voidReason } = earning;
  return (
    <Column gap="xs">
      {history.map(({ step, at }) => (
        <Step
          key={step}
          icon={step === 'voided' ? 'close-circle' : 'checkmark-circle'}
          tone={step === 'voided' ? 'danger' : 'primary'}
          label={
            step === 'voided' && voidReason
              ? localize(REFUND_REASON_TEXTS[voidReason])
              : text.steps[step]
          }
          time={formats.dateTime(at)}
        />
      ))}
      {status === 'pending' && (
        <Step
          icon="ellipse-outline"
          tone="warning"
          label={settlesBy ? text.settlesBy(formats.day(settlesBy)) : text.settlesOnDelivery}
        />
      )}
    </Column>
  );
}

interface StepProps {
  icon: IconName;
  tone: Tone;
  label: string;
  time?: string;
}

function Step({ icon, tone, label, time }: StepProps): ReactElement {
  const styles = useStyles();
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
