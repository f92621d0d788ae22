import {
  api,
  payoutAccountInputSchema,
  type PayoutAccount,
  type PayoutAccountInput,
} from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { toast, useDiscardGuard } from '@/components';
import { useMessages } from '@/context';
import { setCached, useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { moneyMessages } from '../moneyMessages';

interface AccountForm {
  control: Control<PayoutAccountInput>;
  bankName: string;
  pickBank: (name: string) => void;
  submit: () => void;
  isSaving: boolean;
}

export function useAccountForm(current: PayoutAccount | null, onSaved: () => void): AccountForm {
  const text = useMessages(moneyMessages);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(payoutAccountInputSchema),
    defaultValues: { bankName: '', accountNumber: '', holderName: current?.holderName ?? '' },
  });
  useDiscardGuard(formState.isDirty);

  const saving = useApiMutation(api.savePayoutAccount, {
    onSuccess: (account) => {
      setCached(api.getPayoutAccount, {}, { account });
      toast.success(text.accountSaved);
      onSaved();
    },
  });

  return {
    control,
    bankName: useWatch({ control, name: 'bankName' }),
    pickBank: (name) => setValue('bankName', name, { shouldDirty: true, shouldValidate: true }),
    submit: handleSubmit((body) => saving.mutate({ body }), haptics.error),
    isSaving: saving.isPending,
  };
}
