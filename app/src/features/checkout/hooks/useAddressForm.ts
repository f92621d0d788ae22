import { addressSchema, formatPhone, type Address } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

const BLANK = { recipient: '', phone: '', postcode: '', line1: '', line2: '' };

/** Follows the remembered address, except in fields that the shopper has typed in. */
export function useAddressForm(remembered: Address | null | undefined): UseFormReturn<Address> {
  return useForm({
    resolver: yupResolver(addressSchema),
    values: remembered
      ? { ...remembered, phone: formatPhone(remembered.phone), line2: remembered.line2 ?? '' }
      : BLANK,
    resetOptions: { keepDirtyValues: true },
  });
}
