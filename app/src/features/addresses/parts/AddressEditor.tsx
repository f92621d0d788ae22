import { api, isSameAddress, type Address, type SavedAddress } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  closeUnlessUnsaved,
  confirm,
  Notice,
  Sheet,
  useDiscardGuard,
  useFormSave,
} from '@/components';
import { commonMessages, useMessages } from '@/context';
import { call, errorMessage, useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { useOnline } from '@/services/online';
import { rememberAddresses } from '../hooks/useAddresses';
import { useAddressForm } from '../hooks/useAddressForm';
import { messages } from '../messages';
import { AddressFields } from './AddressFields';

interface AddressEditorProps {
  /** Without one, a new address is made. */
  saved: SavedAddress | undefined;
  /** Given, saving also chooses the address. */
  onPick: ((saved: SavedAddress) => void) | undefined;
  onClose: () => void;
}

export function AddressEditor({ saved, onPick, onClose }: AddressEditorProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const isOnline = useOnline();
  const form = useAddressForm(saved?.address);
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);
  const [makeDefault, setMakeDefault] = useState(false);
  const [failure, setFailure] = useState<string>();

  const { save, isSaving } = useFormSave<Address, SavedAddress | undefined>({
    opened: saved && { line2: '', note: '', ...saved.address },
    async send({ values: address, changes, idempotencyKey }) {
      const book = await (saved
        ? call(api.updateAddress, {
            params: { id: saved.id },
            body: { address: changes, makeDefault },
          })
        : call(api.addAddress, { body: { address, makeDefault }, idempotencyKey }));
      rememberAddresses(book);
      return book.items.find((each) =>
        saved ? each.id === saved.id : isSameAddress(each.address, address),
      );
    },
    onSaved: (stored) => (stored && onPick ? onPick(stored) : onClose()),
    onError: (error) => setFailure(errorMessage(error)),
  });
  const removing = useApiMutation(api.removeAddress, { onSuccess: rememberAddresses });
  const remove = async (id: string): Promise<void> => {
    const question = {
      title: text.deleteTitle,
      message: text.deleteMessage,
      confirmLabel: common.delete,
    };
    if (await confirm({ ...question, destructive: true }))
      removing.mutate({ params: { id } }, { onSuccess: onClose });
  };

  return (
    <Sheet
      visible
      title={saved ? text.editAddress : text.newAddress}
      onClose={() => closeUnlessUnsaved(isDirty, onClose)}
      footer={
        <>
          <Notice tone="danger" message={isOnline ? failure : common.offline} />
          <Button
            label={onPick ? text.saveAndUse : common.save}
            disabled={!isOnline}
            loading={isSaving}
            onPress={form.handleSubmit(save, haptics.error)}
          />
        </>
      }
    >
      <AddressFields form={form} />
      {!saved?.isDefault && (
        <ChipRow>
          <Chip
            icon={makeDefault ? 'checkbox' : 'square-outline'}
            label={text.makeDefault}
            selected={makeDefault}
            onPress={() => setMakeDefault(!makeDefault)}
          />
        </ChipRow>
      )}
      {saved && (
        <Button
          compact
          variant="plain"
          tone="danger"
          label={text.deleteAddress}
          disabled={!isOnline}
          loading={removing.isPending}
          onPress={() => remove(saved.id)}
        />
      )}
    </Sheet>
  );
}
