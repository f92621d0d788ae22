import { api, isSameAddress, type Order, type SavedAddress } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Column, confirm, Notice, Row, Text, toast } from '@/components';
import { useFormats, useMessages } from '@/context';
import { addressLines, AddressSheet, AddressText, ShipToCard } from '@/features/addresses';
import { useApiMutation } from '@/services/api';
import { useOnline } from '@/services/online';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { afterOrderMove } from '../orderCache';
import { CopyButton } from './CopyButton';

export function AddressSection({ order }: { order: Order }): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const isOnline = useOnline();
  const [isChoosing, setChoosing] = useState(false);
  const changing = useApiMutation(
    api.changeOrderAddress,
    afterOrderMove(() => toast.success(text.readdressed)),
  );
  const { id, address, addressChangedAt, status } = order;
  const isBuyer = useMe().id === order.buyerId;
  const canChange = isBuyer && status === 'paid';

  if (!address) {
    return (
      <ShipToCard>
        <Text variant="secondary" tone="muted">
          {text.addressErased}
        </Text>
      </ShipToCard>
    );
  }

  const sendTo = async ({ address: body }: SavedAddress): Promise<void> => {
    if (isSameAddress(body, address)) return;
    const isSure = await confirm({
      icon: 'location-outline',
      title: text.readdressTitle,
      message: addressLines(body).join('\n'),
      confirmLabel: text.readdress,
    });
    if (isSure) changing.mutate({ params: { id }, body });
  };

  return (
    <ShipToCard
      onChange={canChange ? () => setChoosing(true) : undefined}
      disabled={!isOnline || changing.isPending}
    >
      {addressChangedAt && status === 'paid' && (
        <Notice
          tone={isBuyer ? 'info' : 'warning'}
          message={text.addressChangedOn(formats.dateTime(addressChangedAt))}
        />
      )}
      <Row>
        <Column grow>
          <AddressText address={address} />
        </Column>
        <CopyButton label={text.copyAddress} value={addressLines(address).join('\n')} />
      </Row>
      {isChoosing && (
        <AddressSheet
          choice={{ current: address, onPick: sendTo }}
          onClose={() => setChoosing(false)}
        />
      )}
    </ShipToCard>
  );
}
