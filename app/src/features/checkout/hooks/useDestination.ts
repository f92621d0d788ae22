import { addressSchema, isSameAddress, type Address, type SavedAddress } from '@bogosa/contract';
import { useRoute } from '@react-navigation/native';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/components';
import { useAddresses, useAddressForm } from '@/features/addresses';
import { useAppNavigation, type ScreenProps } from '@/navigation';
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
  // Kept in the route, or a reload would send a gift to the default address.
  const navigation = useAppNavigation();
  const pickedId = useRoute<ScreenProps<'Checkout'>['route']>().params?.addressId;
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
    pick: ({ id }) => navigation.setParams({ addressId: id }),
    submit: (send) => (address ? send(address) : void form.handleSubmit(send, haptics.error)()),
    allowLeaving,
  };
}
