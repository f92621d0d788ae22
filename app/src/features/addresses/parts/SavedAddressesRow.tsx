import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components';
import { useMessages } from '@/context';
import { messages } from '../messages';
import { AddressSheet } from './AddressSheet';

export function SavedAddressesRow(): ReactElement {
  const text = useMessages(messages);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow icon="location" title={text.addresses} onPress={() => setOpen(true)} />
      {isOpen && <AddressSheet onClose={() => setOpen(false)} />}
    </>
  );
}
