import { addressSchema, formatPhone, type Address } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from '@/components';

export interface AddressForm {
  form: UseFormReturn<Address>;
  allowLeaving: () => void;
}

const BLANK = { recipient: '', phone: '', postcode: '', line1: '', line2: '' };

const tidied = (address: Partial<Address>): string =>
  JSON.stringify(addressSchema.cast(address, { assert: false }));

/** Follows the remembered address, except in fields that the shopper has typed in. */
export function useAddressForm(remembered: Address | null | undefined): AddressForm {
  const values = remembered
    ? { ...remembered, phone: formatPhone(remembered.phone), line2: remembered.line2 ?? '' }
    : BLANK;
  const form = useForm({
    resolver: yupResolver(addressSchema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const typed = useWatch({ control: form.control });
  // Compared by meaning: after a lost reply the server already remembers what was typed.
  const allowLeaving = useDiscardGuard(form.formState.isDirty && tidied(typed) !== tidied(values));
  return { form, allowLeaving };
}
