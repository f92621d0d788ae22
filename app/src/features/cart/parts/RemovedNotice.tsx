import type { CartItem } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/components';
import { useMessages } from '@/context';
import { toWantedLine } from '../lines';
import { messages } from '../messages';
import { putInCart } from '../store';

interface RemovedNoticeProps {
  item: CartItem;
  onRestored: () => void;
}

export function RemovedNotice({ item, onRestored }: RemovedNoticeProps): ReactElement {
  const text = useMessages(messages);
  const restoring = useMutation({
    mutationFn: () => putInCart(toWantedLine(item)),
    onSuccess: onRestored,
  });
  const undo = item.product.status !== 'hidden' && (
    <Button
      compact
      variant="plain"
      tone="info"
      label={text.undo}
      loading={restoring.isPending}
      onPress={() => restoring.mutate()}
    />
  );
  return (
    <View aria-live="polite">
      <Notice icon="trash-outline" message={text.removed} action={undo} />
    </View>
  );
}
