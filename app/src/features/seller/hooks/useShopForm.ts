import { api, type BodyOf } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { useDiscardGuard } from '@/components';
import { useAppNavigation } from '@/navigation';
import { useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { updateMe, useMe } from '@/services/session';

interface ShopForm {
  control: Control<BodyOf<typeof api.setUpSeller>>;
  submit: () => void;
  isSaving: boolean;
}

export function useShopForm(): ShopForm {
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(api.setUpSeller.body),
    defaultValues: { shopName: useMe().shopName ?? '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const saving = useApiMutation(api.setUpSeller, {
    invalidates: [api.getProfile, api.getProduct, api.listProducts],
    onSuccess: (user) => {
      updateMe(user);
      allowLeaving();
      navigation.popTo('SellerHub');
    },
  });
  return {
    control,
    submit: handleSubmit((body) => saving.mutate({ body }), haptics.error),
    isSaving: saving.isPending,
  };
}
