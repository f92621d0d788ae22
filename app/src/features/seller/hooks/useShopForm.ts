import {
  api,
  type Business,
  businessInputSchema,
  formatPhone,
  payoutAccountInputSchema,
  type BodyOf,
  type PayoutAccountInput,
  type Submission,
  trackChanges,
  type User,
} from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';
import { toast, useDiscardGuard, useFormSave } from '@/components';
import { showRefusal } from '@/components/showRefusal';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { call, invalidate } from '@/services/api';
import { haptics } from '@/services/haptics';
import { updateMe } from '@/services/session';
import { messages } from '../messages';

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

/** `opened` is the member as the form opened with them. */
export function useShopForm(opened: User): ShopForm {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { shopName, business } = opened;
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
  const [businessChangesIn] = useState(() => trackChanges<Business>(business ?? {}));

  // The shop is saved whole, so what was changed here goes onto its latest details.
  const saveShop = async ({ values, changes }: Submission<Shop>): Promise<User> => {
    const latest = await call(api.getMe);
    const typed = changes.business;
    const body = {
      shopName: changes.shopName ?? latest.shopName ?? values.shopName,
      business: typed && { ...typed, ...latest.business, ...businessChangesIn(typed) },
    };
    return call(api.setUpSeller, { body });
  };
  const { save, isSaving } = useFormSave<Shop, void>({
    opened: { shopName: shopName ?? undefined, business: business ?? undefined },
    send: async (submission) => {
      updateMe(await saveShop(submission));
      const { account } = submission.values;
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
      if (!opened.isSeller) return navigation.popTo('SellerHub');
      toast.success(text.shopSaved);
      navigation.goBack();
    },
    onError: (error) => showRefusal(error, form.setError, ['shopName']),
  });
  return { form, submit: form.handleSubmit(save, haptics.error), isSaving };
}
