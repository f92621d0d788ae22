import { CLAIM_REASONS, formatWon, limits, type Order } from '@bogosa/contract';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  ListSkeleton,
  Notice,
  ProductLine,
  QueryPlaceholder,
  Screen,
  SectionTitle,
  Stepper,
  Text,
} from '@/components';
import { PhotoRail } from '@/components/PhotoRail';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useOnline } from '@/services/online';
import { useMe } from '@/services/session';
import { useOrder } from '../hooks/useOrder';
import { messages } from '../messages';
import { OneOf } from '../parts/OneOf';
import { claimMessages } from './messages';
import { useClaimForm } from './useClaimForm';
import { canClaim } from './window';

function ClaimFormView({ order, leave }: { order: Order; leave: () => void }): ReactElement {
  const text = useMessages(claimMessages);
  const { orderNumber } = useMessages(messages);
  const isOnline = useOnline();
  const form = useClaimForm(order, leave);
  return (
    <Screen
      title={text.problem}
      subtitle={orderNumber(order.number)}
      footer={
        <>
          <Notice tone="danger" message={form.problem} />
          <Button
            label={form.amountKrw > 0 ? text.askFor(formatWon(form.amountKrw)) : text.ask}
            disabled={!isOnline || form.choices.length === 0}
            loading={form.isSaving || form.photos.isUploading}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card>
        <SectionTitle icon="cube-outline" title={text.whichUnits} />
        {form.choices.length === 0 && <Notice message={text.nothingToClaim} />}
        {form.choices.map(({ line, qty, choose }, place) => (
          <ProductLine
            key={place}
            product={line}
            size={48}
            trailing={
              <Stepper
                label={text.unitsOf([line.title, line.option].filter(Boolean).join(' '))}
                value={qty}
                min={0}
                max={line.claimableQty}
                onChange={choose}
              />
            }
          >
            <Text variant="caption" tone="muted">
              {[line.option, `${formatWon(line.unitPriceKrw)} · ${text.upTo(line.claimableQty)}`]
                .filter(Boolean)
                .join('\n')}
            </Text>
          </ProductLine>
        ))}
      </Card>
      <Card>
        <SectionTitle icon="help-circle-outline" title={text.whatHappened} />
        <OneOf
          label={text.whatHappened}
          options={CLAIM_REASONS.map((value) => ({ value, label: text.reasons[value] }))}
          value={form.reason}
          onChange={form.setReason}
        />
        <FormField
          multiline
          control={form.control}
          name="note"
          label={text.note}
          limit={limits.claim.note}
          hint={text.privacy}
        />
      </Card>
      <PhotoRail photos={form.photos} />
    </Screen>
  );
}

export function ClaimScreen({ route, navigation }: ScreenProps<'Claim'>): ReactElement {
  const text = useMessages(claimMessages);
  const me = useMe();
  const { orderId: id } = route.params;
  const { order, query } = useOrder(id);
  const showOrder = (): void => navigation.popTo('Order', { id });

  // Once shown the form stays, so that news of the order never takes away what was typed.
  const [hasForm, setHasForm] = useState(false);
  if (!hasForm && order?.buyerId === me.id && canClaim(order)) setHasForm(true);

  if (order && hasForm) return <ClaimFormView order={order} leave={showOrder} />;
  return (
    <Screen title={text.problem} scroll={false}>
      {order ? (
        <EmptyState
          icon="receipt-outline"
          title={text.nothingToClaim}
          message={text.nothingToClaimHint}
          action={{ label: text.viewOrder, onPress: showOrder }}
        />
      ) : (
        <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
      )}
    </Screen>
  );
}
