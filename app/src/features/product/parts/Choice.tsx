import { formatWon, lineTotalKrw, type Product } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, ProductLine, Row, Sheet, Stepper, Text } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import type { Purchase } from '../hooks/usePurchase';
import { messages } from '../messages';
import { Price, StockTag } from './Offer';
import { OptionPicker } from './OptionPicker';

interface ChoiceProps {
  product: Product;
  purchase: Purchase;
}

export function Choice({ product, purchase }: ChoiceProps): ReactElement {
  const text = useMessages(messages);
  const { pickers, pick, qty, setQty, maxQty } = purchase;
  const labels = product.optionLabels.length === pickers.length ? product.optionLabels : [];
  return (
    <Column gap="sm" style={pickers.length > 0 && styles.withOptions}>
      {pickers.map((picker, place) => (
        <OptionPicker
          key={place}
          label={labels[place] || (pickers.length > 1 ? text.optionPart(place + 1) : text.option)}
          picker={picker}
          onPick={(name) => pick(place, name)}
        />
      ))}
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
  const { waitingIntent, offer, qty } = purchase;
  if (!waitingIntent) return null;
  const total = offer?.stock && formatWon(lineTotalKrw({ unitPriceKrw: offer.priceKrw, qty }));
  return (
    <Sheet
      visible
      title={text.chooseOption}
      onClose={purchase.dropIntent}
      footer={
        <Button
          label={total ? `${text[waitingIntent]} · ${total}` : text[waitingIntent]}
          disabled={!total}
          onPress={() => purchase.start(waitingIntent)}
        />
      }
    >
      <ProductLine product={product}>
        <Row wrap>
          <Price product={product} purchase={purchase} />
          <StockTag product={product} purchase={purchase} />
        </Row>
      </ProductLine>
      <Choice product={product} purchase={purchase} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ withOptions: { paddingTop: space.xs } });
