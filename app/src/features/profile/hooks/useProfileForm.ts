import { api, type BodyOf } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { toast, useDiscardGuard } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { isRefusal, useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { updateMe, useMe } from '@/services/session';
import { messages } from '../messages';
import { useBecomeCreator } from './useCreatorMode';

type Values = BodyOf<typeof api.updateMe>;

interface ProfileForm {
  control: Control<Values>;
  submit: () => void;
  isSaving: boolean;
}

/** With `next`, saving also turns on creator mode and goes on to that screen. */
export function useProfileForm(next?: 'Editor' | 'Studio'): ProfileForm {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { handle, displayName, bio } = useMe();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(api.updateMe.body),
    defaultValues: { handle, displayName, bio },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const becomeCreator = useBecomeCreator();

  const saving = useApiMutation(api.updateMe, {
    inlineError: true,
    invalidates: [api.getProfile],
    onSuccess: (user) => {
      updateMe(user);
      allowLeaving();
      if (next)
        return becomeCreator.mutate(undefined, { onSuccess: () => navigation.replace(next) });
      toast.success(text.profileSaved);
      navigation.goBack();
    },
    onError: (error) => {
      if (isRefusal(error) && error.code === 'handle_taken')
        setError('handle', { message: error.message }, { shouldFocus: true });
      else toast.error(error.message);
    },
  });

  return {
    control,
    submit: handleSubmit((body) => saving.mutate({ body }), haptics.error),
    isSaving: saving.isPending || becomeCreator.isPending,
  };
}
