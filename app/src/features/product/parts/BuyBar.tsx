import type { Product } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, Touchable } from '@/components';
import { space, TOUCH_TARGET } from '@/constants';
import { useMessages } from '@/context';
import { useStartConversation } from '@/features/chat';
import { useOnline } from '@/services/online';
import { useMyId } from '@/services/session';
import type { Purchase } from '../hooks/usePurchase';
import { messages } from '../messages';

export function BuyBar({
  product,
  purchase,
}: {
  product: Product;
  purchase: Purchase;
}): ReactElement {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const isOwn = useMyId() === product.sellerId;
  const startConversation = useStartConversation();
  const disabled = !purchase.isAvailable || !isOnline;
  return (
    <Row align="flex-end">
      {!isOwn && (
        <Touchable
          aria-label={text.messageSeller}
          disabled={!isOnline}
          onPress={() => startConversation(product.sellerId, product.id)}
          style={styles.message}
        >
          <Icon name="chatbubble-ellipses-outline" size={22} />
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
            {text.message}
          </Text>
        </Touchable>
      )}
      <Button
        grow
        variant="outlined"
        label={text.addToCart}
        disabled={disabled}
        loading={purchase.isAdding}
        onPress={() => purchase.start('addToCart')}
        style={styles.button}
      />
      <Button
        grow
        label={text.buyNow}
        disabled={disabled}
        onPress={() => purchase.start('buyNow')}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  message: {
    minWidth: TOUCH_TARGET,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
  },
  button: { paddingHorizontal: space.xs },
});
