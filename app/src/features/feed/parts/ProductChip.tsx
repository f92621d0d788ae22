import type { ProductSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Column, Icon, Picture, Row, Text, Touchable } from '@/components';
import { radius, space, tint } from '@/constants';
import { commonMessages, makeStyles, useFormats, useMessages } from '@/context';
import { messages } from '../messages';

interface ProductChipProps {
  product: ProductSummary;
  /** The video is showing it now. */
  isOnScreen?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** At or under this, the chip says how many are left. */
const FEW = 10;

export function ProductChip({
  product,
  isOnScreen,
  onPress,
  style,
}: ProductChipProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const formats = useFormats();
  const { soldOut } = useMessages(commonMessages);
  const { title, stock, status } = product;
  const price = formats.price(product);
  const isOnSale = stock > 0 && status !== 'hidden';
  const absence = status === 'hidden' ? text.withdrawn : soldOut;
  const note = isOnSale ? stock <= FEW && text.left(stock) : absence;

  return (
    <Touchable
      aria-label={[title, price, note, isOnScreen && text.onScreen].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.chip, isOnScreen && styles.onScreen, style]}
    >
      <Picture uri={product.imageUrl} size={48} style={!isOnSale && styles.faded} />
      <Column grow gap="none">
        <Text variant="secondary" weight="500" tone="onMedia" numberOfLines={1}>
          {title}
        </Text>
        <Row wrap gap="none" align="baseline" style={styles.figures}>
          <Text weight="800" tone={isOnSale ? 'price' : 'muted'}>
            {price}
          </Text>
          {note && (
            <Text variant="caption" weight="700" tone={isOnSale ? 'warning' : 'onMedia'}>
              {note}
            </Text>
          )}
        </Row>
      </Column>
      {isOnSale && (
        <View style={styles.go}>
          <Icon name="bag-handle" size={18} tone="onAccent" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 6,
    paddingRight: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: tint(colors.onMedia, 0.16),
    backgroundColor: colors.mediaLabel,
  },
  onScreen: { borderColor: colors.price, boxShadow: `inset 0 0 0 1px ${colors.price}` },
  faded: { opacity: 0.5 },
  figures: { columnGap: space.sm },
  go: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
