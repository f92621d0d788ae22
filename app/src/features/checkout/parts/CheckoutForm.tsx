import { formatWon, totalKrw } from '@bogosa/contract';
import type { ReactElement } from 'react';
import {
  Card,
  ListSkeleton,
  Notice,
  QueryPlaceholder,
  Screen,
  Text,
  useIsArmed,
} from '@/components';
import { useMessages } from '@/context';
import { BasketFooter, BasketLines, checkLines, EmptyCart, type Basket } from '@/features/cart';
import { ResumePayment, useCheckoutDetails, useOwnHolds } from '@/features/orders';
import { errorMessage, isRefusal } from '@/services/api';
import { useOnline } from '@/services/online';
import { useAddressForm } from '../hooks/useAddressForm';
import { usePay } from '../hooks/usePay';
import { messages } from '../messages';
import { AddressCard } from './AddressCard';

interface CheckoutFormProps {
  basket: Basket;
  fromCart: boolean;
}

export function CheckoutForm({ basket, fromCart }: CheckoutFormProps): ReactElement {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const details = useCheckoutDetails();
  const findHold = useOwnHolds();
  const addressForm = useAddressForm(details.data?.address);
  const { pay, isBusy, error } = usePay(basket, addressForm, fromCart);

  const isArmed = useIsArmed();

  const items = basket.query.data;
  if (!items || !details.data || items.length === 0) {
    return (
      <Screen title={text.checkout} scroll={false}>
        {items?.length === 0 ? (
          <EmptyCart />
        ) : (
          <QueryPlaceholder
            query={items ? details : basket.query}
            skeleton={<ListSkeleton rows={3} />}
          />
        )}
      </Screen>
    );
  }

  // While Pay is under way, the stock that goes missing is this very order's.
  const lines = checkLines(items, findHold).map((line) =>
    isBusy ? { ...line, problem: undefined } : line,
  );
  const hasProblem = lines.some(({ problem }) => problem);
  const unfinished =
    !hasProblem && !isBusy && items.map(({ productId }) => findHold(productId)).find(Boolean);
  const { address: remembered } = details.data;
  const address = <AddressCard key="address" form={addressForm.form} remembered={remembered} />;

  return (
    <Screen
      title={text.checkout}
      footer={
        <>
          {error && (
            <Notice
              tone="danger"
              message={
                isRefusal(error) ? error.message : `${errorMessage(error)}\n${text.safeToRetry}`
              }
            />
          )}
          <BasketFooter
            lines={lines}
            icon="lock-closed"
            label={text.pay(formatWon(totalKrw(items)))}
            disabled={!isArmed}
            loading={isBusy}
            onPress={pay}
          />
        </>
      }
    >
      {unfinished && (
        <Card>
          <Text variant="secondary" align="center">
            {text.alreadyOpen}
          </Text>
          <ResumePayment compact checkout={unfinished} />
        </Card>
      )}
      {/* Below a long cart, an old address could be paid for unseen. */}
      {remembered && address}
      <BasketLines
        lines={lines}
        basket={basket}
        removable={fromCart}
        disabled={isBusy || !isOnline}
      />
      {!remembered && address}
      <Notice tone="primary" icon="shield-checkmark" message={text.reassurance} />
    </Screen>
  );
}
