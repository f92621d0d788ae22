import {
  api,
  type Claim,
  explanationSchema,
  formatWon,
  limits,
  type Order,
} from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Column, confirm, Row, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { useOnline } from '@/services/online';
import { refreshOrders } from '../orderCache';
import { ActionSheet } from '../parts/ActionSheet';
import { OneOf } from '../parts/OneOf';
import { claimMessages } from './messages';
import { hasWindowClosed } from './window';

interface AnswerProps {
  claim: Claim;
  onClose: () => void;
}

const afterAnswer = { onSettled: refreshOrders };

function RefundSheet({ claim: { id, dueKrw }, onClose }: AnswerProps): ReactElement {
  const text = useMessages(claimMessages);
  const [restock, setRestock] = useState<boolean>();
  const approving = useApiMutation(api.approveClaim, { ...afterAnswer, onSuccess: onClose });
  return (
    <ActionSheet
      title={text.refund}
      label={text.refundAmount(formatWon(dueKrw))}
      disabled={restock === undefined}
      isBusy={approving.isPending}
      onSubmit={() => approving.mutate({ params: { id }, body: { restock } })}
      onClose={onClose}
    >
      <Text tone="muted">{text.refundHint}</Text>
      <Column gap="xs">
        <Text variant="label">{text.stockQuestion}</Text>
        <OneOf
          label={text.stockQuestion}
          options={[
            { value: true, label: text.restock },
            { value: false, label: text.writeOff },
          ]}
          value={restock}
          onChange={setRestock}
        />
      </Column>
    </ActionSheet>
  );
}

function DeclineSheet({ claim: { id }, onClose }: AnswerProps): ReactElement {
  const text = useMessages(claimMessages);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(explanationSchema),
    defaultValues: { note: '' },
  });
  const declining = useApiMutation(api.declineClaim, { ...afterAnswer, onSuccess: onClose });
  return (
    <ActionSheet
      title={text.decline}
      label={text.declineAndSend}
      tone="danger"
      isDirty={formState.isDirty}
      isBusy={declining.isPending}
      onSubmit={handleSubmit((body) => declining.mutate({ params: { id }, body }))}
      onClose={onClose}
    >
      <FormField
        multiline
        control={control}
        name="note"
        label={text.declineReason}
        limit={limits.claim.note}
        hint={text.declineHint}
      />
    </ActionSheet>
  );
}

export function SellerAnswers({ claim }: { claim: Claim }): ReactElement {
  const text = useMessages(claimMessages);
  const disabled = !useOnline();
  const [answer, setAnswer] = useState<'refund' | 'decline'>();
  const sheet = { claim, onClose: () => setAnswer(undefined) };
  return (
    <Row>
      {!claim.sellerNote && (
        <Button
          grow
          variant="outlined"
          tone="danger"
          label={text.decline}
          disabled={disabled}
          onPress={() => setAnswer('decline')}
        />
      )}
      <Button grow label={text.refund} disabled={disabled} onPress={() => setAnswer('refund')} />
      {answer === 'refund' && <RefundSheet {...sheet} />}
      {answer === 'decline' && <DeclineSheet {...sheet} />}
    </Row>
  );
}

export function WithdrawButton({ order, claim }: { order: Order; claim: Claim }): ReactElement {
  const text = useMessages(claimMessages);
  const isOnline = useOnline();
  const withdrawing = useApiMutation(api.withdrawClaim, afterAnswer);
  const withdraw = async (): Promise<void> => {
    const isSure = await confirm({
      title: text.withdrawTitle,
      message: [text.withdrawMessage, hasWindowClosed(order) && text.withdrawLate]
        .filter(Boolean)
        .join(' '),
      confirmLabel: text.withdraw,
      cancelLabel: text.keepRequest,
      destructive: true,
    });
    if (isSure) withdrawing.mutate({ params: { id: claim.id } });
  };
  return (
    <Button
      variant="plain"
      tone="danger"
      label={text.withdraw}
      disabled={!isOnline}
      loading={withdrawing.isPending}
      onPress={withdraw}
    />
  );
}
