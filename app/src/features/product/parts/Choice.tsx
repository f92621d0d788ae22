import { formatWon, lineTotalKrw, type Product } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  Column,
  ProductLine,
  Row,
  Sheet,
  Stepper,
  Text,
} from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import type { Purchase } from '../hooks/usePurchase';
import { messages } from '../messages';

interface ChoiceProps {
  product: Product;
  purchase: Purchase;
}

export function Choice({ product, purchase }: ChoiceProps): ReactElement {
  const text = useMessages(messages);
  const { option, setOption, qty, setQty, maxQty } = purchase;
  return (
    <Column gap="sm">
      {product.options.length > 0 && (
        <Column gap="none" style={styles.option}>
          <Text variant="label">{text.option}</Text>
          <ChipRow role="radiogroup" aria-label={text.option}>
            {product.options.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={name}
                selected={name === option}
                onPress={() => setOption(name)}
              />
            ))}
          </ChipRow>
        </Column>
      )}
      <Row justify="space-between">
        <Text variant="label">{text.quantity}</Text>
        <Stepper
          label={text.quantity.toLowerCase()}
          value={qty}
          min={1}
          max={maxQty}
          onChange={setQty}
        />
      </Row>
    </Column>
  );
}

/** Asks for the option in place, when the shopper goes to buy without one. */
export function ChoiceSheet({ product, purchase }: ChoiceProps): ReactElement | null {
  const text = useMessages(messages);
  const { waitingIntent, option, qty } = purchase;
  if (!waitingIntent) return null;
  const total = formatWon(lineTotalKrw({ unitPriceKrw: product.priceKrw, qty }));
  return (
    <Sheet
      visible
      title={text.chooseOption}
      onClose={purchase.dropIntent}
      footer={
        <Button
          label={`${text[waitingIntent]} · ${total}`}
          disabled={option === null}
          onPress={() => purchase.start(waitingIntent)}
        />
      }
    >
      <ProductLine product={product}>
        <Text weight="800" tone="price">
          {formatWon(product.priceKrw)}
        </Text>
      </ProductLine>
      <Choice product={product} purchase={purchase} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { paddingTop: space.xs } });
