import { checkoutsReplacedBy, formatWon, totalKrw, type Address } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { ListSkeleton, Notice, QueryPlaceholder, Screen, useIsArmed } from '@/components';
import { useMessages } from '@/context';
import { AddressSheet } from '@/features/addresses';
import { BasketFooter, BasketLines, checkLines, EmptyCart, type Basket } from '@/features/cart';
import { ReturnTerms, useOwnHolds, useUnpaidCheckouts } from '@/features/orders';
import { SaleDisclosure, SellerOfProduct } from '@/features/policies';
import { ApiError, errorMessage, isRefusal } from '@/services/api';
import { useOnline } from '@/services/online';
import { useDestination } from '../hooks/useDestination';
import { usePay } from '../hooks/usePay';
import { messages } from '../messages';
import { AddressCard } from './AddressCard';

interface CheckoutFormProps {
  basket: Basket;
  fromCart: boolean;
  /** Where the order that is being tried again was to go. */
  earlierAddress: Address | null | undefined;
}

/** The server ordered nothing and says why, which may be that an earlier payment is in question. */
const isExplained = (error: Error): boolean =>
  isRefusal(error) || (error instanceof ApiError && error.code === 'provider_unavailable');

export function CheckoutForm({
  basket,
  fromCart,
  earlierAddress,
}: CheckoutFormProps): ReactElement {
  const text = useMessages(messages);
  const isOnline = useOnline();
  const unpaid = useUnpaidCheckouts();
  const withOwnHolds = useOwnHolds();
  const destination = useDestination(earlierAddress);
  const { pay, isBusy, error } = usePay(basket, destination, fromCart);
  const [isChoosing, setChoosing] = useState(false);
  // The address sheet's Save lies right over Pay.
  const isArmed = useIsArmed(!isChoosing);

  const items = basket.query.data;
  if (!items || !destination.book.data || items.length === 0) {
    return (
      <Screen title={text.checkout} scroll={false}>
        {items?.length === 0 ? (
          <EmptyCart />
        ) : (
          <QueryPlaceholder
            query={items ? destination.book : basket.query}
            skeleton={<ListSkeleton rows={3} />}
          />
        )}
      </Screen>
    );
  }

  // While Pay is under way, the stock that goes missing is this very order's.
  const lines = checkLines(items, withOwnHolds).map((line) =>
    isBusy ? { ...line, problem: undefined } : line,
  );
  const held = unpaid.map(({ orders }) => ({ items: orders.flatMap((order) => order.items) }));
  // After Pay, even one whose reply was lost, the unpaid checkout may be this very one.
  const [replaced, ...alsoReplaced] =
    isBusy || (error && !isExplained(error))
      ? []
      : checkoutsReplacedBy(items, held).flatMap((checkout) => checkout.items);
  const productOfEachSeller = new Map(items.map(({ product }) => [product.sellerId, product.id]));
  const address = (
    <AddressCard
      key="address"
      destination={destination}
      disabled={isBusy}
      onChange={() => setChoosing(true)}
    />
  );

  return (
    <Screen
      title={text.checkout}
      footer={
        <>
          {error && (
            <Notice
              tone="danger"
              message={
                isExplained(error) ? error.message : `${errorMessage(error)}\n${text.safeToRetry}`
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
      <Notice message={replaced && text.replaces(replaced.title, alsoReplaced.length)} />
      {/* Below a long cart, an old address could be paid for unseen. */}
      {destination.address && address}
      <BasketLines
        lines={lines}
        basket={basket}
        removable={fromCart}
        disabled={isBusy || !isOnline}
      />
      {!destination.address && address}
      <ReturnTerms />
      <SaleDisclosure>
        {[...productOfEachSeller.values()].map((id) => (
          <SellerOfProduct key={id} id={id} />
        ))}
      </SaleDisclosure>
      {isChoosing && destination.address && (
        <AddressSheet
          choice={{ current: destination.address, onPick: destination.pick }}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
