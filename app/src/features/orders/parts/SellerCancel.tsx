import {
  api,
  CANCEL_REASONS,
  type CancelReason,
  cancellationSchema,
  formatWon,
  limits,
  type Order,
} from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, Column, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { useOnline } from '@/services/online';
import { messages } from '../messages';
import { afterOrderMove } from '../orderCache';
import { keptKrw } from '../progress';
import { ActionSheet } from './ActionSheet';
import { OneOf } from './OneOf';

const noteSchema = cancellationSchema.pick(['note']);

function CancelSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const text = useMessages(messages);
  const [reason, setReason] = useState<CancelReason>();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const cancelling = useApiMutation(api.cancelOrder, afterOrderMove(onClose));
  return (
    <ActionSheet
      title={text.cancelTitle}
      label={text.cancelAndRefund(formatWon(keptKrw(order)))}
      tone="danger"
      disabled={!reason}
      isDirty={formState.isDirty}
      isBusy={cancelling.isPending}
      onSubmit={handleSubmit(({ note }) =>
        cancelling.mutate({ params: { id: order.id }, body: { reason, note } }),
      )}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text variant="label">{text.cancelReason}</Text>
        <OneOf
          label={text.cancelReason}
          options={CANCEL_REASONS.map((value) => ({ value, label: text.cancelReasons[value] }))}
          value={reason}
          onChange={setReason}
        />
        <Text variant="secondary" tone="muted">
          {reason ? text.cancelEffects[reason] : text.cancelReasonHint}
        </Text>
      </Column>
      <FormField
        multiline
        control={control}
        name="note"
        label={text.cancelNote}
        limit={limits.claim.note}
      />
    </ActionSheet>
  );
}

export function SellerCancel({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        label={text.cancelOrder}
        disabled={!useOnline()}
        onPress={() => setOpen(true)}
      />
      {isOpen && <CancelSheet order={order} onClose={() => setOpen(false)} />}
    </>
  );
}
