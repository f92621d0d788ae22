import {
  api,
  businessInputSchema,
  formatPhone,
  payoutAccountInputSchema,
  type BodyOf,
  type PayoutAccountInput,
} from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';
import { useDiscardGuard, useFormSave } from '@/components';
import { useAppNavigation } from '@/navigation';
import { call, invalidate } from '@/services/api';
import { haptics } from '@/services/haptics';
import { updateMe, useMe } from '@/services/session';

type Shop = BodyOf<typeof api.setUpSeller> & { account?: PayoutAccountInput };

const NO_BUSINESS = {
  name: '',
  representative: '',
  registrationNo: '',
  mailOrderNo: '',
  address: '',
  phone: '',
};
const NO_ACCOUNT = { bankName: '', accountNumber: '', holderName: '' };

/** A part of the form that is filled in whole, or left for later. */
function unlessBlank(schema: yup.AnyObjectSchema): yup.Lazy<unknown> {
  return yup.lazy((typed: Record<string, string> = {}) =>
    Object.values(typed).some((value) => value.trim())
      ? schema
      : yup.mixed().transform(() => undefined),
  );
}

interface ShopForm {
  form: UseFormReturn<Shop>;
  submit: () => void;
  isSaving: boolean;
}

export function useShopForm(): ShopForm {
  const navigation = useAppNavigation();
  const { shopName, business } = useMe();
  const schema = api.setUpSeller.body.shape({
    business: business ? businessInputSchema : unlessBlank(businessInputSchema),
    account: unlessBlank(payoutAccountInputSchema),
  });
  const form = useForm<Shop>({
    resolver: yupResolver(schema) as Resolver<Shop>,
    defaultValues: {
      shopName: shopName ?? '',
      business: business ? { ...business, phone: formatPhone(business.phone) } : NO_BUSINESS,
      account: NO_ACCOUNT,
    },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { save, isSaving } = useFormSave<Shop, void>({
    opened: { business: business ?? undefined },
    send: async ({ values: { account, ...shop }, changes }) => {
      updateMe(await call(api.setUpSeller, { body: { ...shop, business: changes.business } }));
      if (account) await call(api.savePayoutAccount, { body: account });
    },
    onSaved: () => {
      void invalidate(
        api.getProfile,
        api.getProduct,
        api.listProducts,
        api.getPayoutAccount,
        api.getOutlook,
      );
      allowLeaving();
      navigation.popTo('SellerHub');
    },
  });
  return { form, submit: form.handleSubmit(save, haptics.error), isSaving };
}
