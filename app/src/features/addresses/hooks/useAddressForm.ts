import { addressSchema, formatPhone, type Address } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';

const BLANK = { recipient: '', phone: '', postcode: '', line1: '', line2: '', note: '' };

export function useAddressForm(opened?: Address): UseFormReturn<Address> {
  return useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: opened ? { ...BLANK, ...opened, phone: formatPhone(opened.phone) } : BLANK,
  });
}
