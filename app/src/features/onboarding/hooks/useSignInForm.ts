import { api, type BodyOf } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { useMarketplace } from '@/features/policies';
import { useAppNavigation } from '@/navigation';
import { isRefusal, useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { rememberSentCode } from '../sentCode';

type Values = BodyOf<typeof api.requestCode>;

interface SignInForm {
  control: Control<Values>;
  submit: () => void;
  isSending: boolean;
}

export function useSignInForm(): SignInForm {
  const navigation = useAppNavigation();
  const { control, handleSubmit, setError } = useForm<Values>({
    resolver: yupResolver(api.requestCode.body),
    defaultValues: { contact: '' },
  });
  const acceptedVersion = useMarketplace()?.policyVersion ?? undefined;
  const askForCode = (contact: string, ageMs?: number): void => {
    rememberSentCode({ contact, acceptedVersion }, ageMs);
    navigation.navigate('Code');
  };
  const requestCode = useApiMutation(api.requestCode, {
    inlineError: true,
    onSuccess: (_answer, { body }) => askForCode(body.contact),
    onError: (error, { body }) => {
      // Someone who stepped back is refused another code so soon, but still has a good one.
      const codeAgeMs = isRefusal(error) && error.body.codeAgeMs;
      if (typeof codeAgeMs === 'number') return askForCode(body.contact, codeAgeMs);
      haptics.error();
      setError('contact', { message: error.message });
    },
  });

  const submit = handleSubmit((body) => {
    if (!requestCode.isPending) requestCode.mutate({ body });
  }, haptics.error);

  return { control, submit, isSending: requestCode.isPending };
}
