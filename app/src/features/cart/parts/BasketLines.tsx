import { formatWon, lineTotalKrw } from '@bogosa/contract';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  IconButton,
  Picture,
  Row,
  SectionTitle,
  Stepper,
  Text,
  Touchable,
} from '@/components';
import { space, TOUCH_TARGET } from '@/constants';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import type { Basket } from '../hooks/useCart';
import { groupBySeller, type CheckedLine } from '../lines';
import { messages } from '../messages';
import { ProblemNotice } from './ProblemNotice';

interface LineControls {
  basket: Basket;
  disabled: boolean;
  /** Gives each line a bin. */
  removable?: boolean;
}

export function BasketLines({
  lines,
  ...controls
}: LineControls & { lines: CheckedLine[] }): ReactElement {
  return (
    <>
      {groupBySeller(lines).map((shop) => (
        <Card key={shop.sellerId}>
          <SectionTitle icon="storefront-outline" title={shop.shopName} />
          {shop.lines.map((line, index) => (
            <Fragment key={line.item.id}>
              {index > 0 && <Divider />}
              <Line line={line} {...controls} />
            </Fragment>
          ))}
        </Card>
      ))}
    </>
  );
}

function Line({
  line: { item, maxQty, problem },
  basket,
  disabled,
  removable,
}: LineControls & { line: CheckedLine }): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { title, imageUrl, status } = item.product;
  return (
    <Column role="group" aria-label={title}>
      <Row align="flex-start" gap="md">
        <Touchable
          aria-label={title}
          disabled={status === 'hidden'}
          onPress={() => navigation.push('Product', { id: item.productId })}
        >
          <Picture uri={imageUrl} size={80} />
        </Touchable>
        <Column grow gap="sm">
          <Row align="flex-start" gap="none">
            <Column grow gap="none" style={styles.naming}>
              <Text variant="label" numberOfLines={2}>
                {title}
              </Text>
              {item.option ? (
                <Text variant="secondary" tone="muted">
                  {item.option}
                </Text>
              ) : null}
            </Column>
            {removable && (
              <IconButton
                icon="trash-outline"
                size={20}
                tone="muted"
                label={text.removeItem(title)}
                disabled={disabled}
                onPress={() => basket.remove(item)}
                style={styles.bin}
              />
            )}
          </Row>
          <Row wrap justify="space-between">
            <Text weight="800" tone={problem ? 'muted' : 'text'}>
              {formatWon(lineTotalKrw(item))}
            </Text>
            <Stepper
              label={text.quantity}
              value={item.qty}
              min={1}
              max={maxQty}
              disabled={disabled || maxQty === 0}
              onChange={(qty) => basket.change({ ...item, qty })}
            />
          </Row>
        </Column>
      </Row>
      {problem && (
        <ProblemNotice item={item} problem={problem} basket={basket} disabled={disabled} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  naming: { minHeight: TOUCH_TARGET - space.lg },
  bin: { marginTop: -space.md, marginRight: -space.sm },
});
