import { addressSchema, isSameAddress, type Address, type SavedAddress } from '@bogosa/contract';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/components';
import { useAddresses, useAddressForm } from '@/features/addresses';
import { haptics } from '@/services/haptics';

/** Where an order will go. */
export interface Destination {
  book: ReturnType<typeof useAddresses>;
  /** Missing while the shopper types their first address into `form`. */
  address: Address | undefined;
  form: UseFormReturn<Address>;
  pick: (saved: SavedAddress) => void;
  /** Passes on the address on screen, unless the form has a mistake to show. */
  submit: (send: (address: Address) => void) => void;
  allowLeaving: () => void;
}

export function useDestination(earlier: Address | null | undefined): Destination {
  const book = useAddresses();
  const saved = book.data?.items ?? [];
  const [pickedId, setPickedId] = useState<string>();
  const form = useAddressForm();
  const { isDirty } = form.formState;
  const typed = addressSchema.cast(useWatch({ control: form.control }), {
    assert: false,
  }) as Address;
  // After a lost reply the server has already saved what was typed.
  const allowLeaving = useDiscardGuard(
    isDirty && !saved.some((each) => isSameAddress(each.address, typed)),
  );

  const picked = saved.find(({ id }) => id === pickedId)?.address;
  const address = isDirty ? undefined : (picked ?? earlier ?? saved[0]?.address);
  return {
    book,
    address,
    form,
    pick: ({ id }) => setPickedId(id),
    submit: (send) => (address ? send(address) : void form.handleSubmit(send, haptics.error)()),
    allowLeaving,
  };
}
