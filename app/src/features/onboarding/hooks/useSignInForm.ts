import { api, type BodyOf } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { useAppNavigation } from '@/navigation';
import { useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { hasFreshCode, rememberSentCode } from '../sentCode';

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
  const requestCode = useApiMutation(api.requestCode, {
    inlineError: true,
    onSuccess: (_answer, { body }) => {
      rememberSentCode(body.contact);
      navigation.navigate('Code');
    },
    onError: ({ message }) => {
      haptics.error();
      setError('contact', { message });
    },
  });

  const submit = handleSubmit((body) => {
    // Someone who stepped back still has a good code, and would be refused another so soon.
    if (hasFreshCode(body.contact)) navigation.navigate('Code');
    else if (!requestCode.isPending) requestCode.mutate({ body });
  }, haptics.error);

  return { control, submit, isSending: requestCode.isPending };
}
