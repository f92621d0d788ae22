import { api, type BodyOf } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { startSession } from '@/services/session';
import { forgetSentCode, type SentCode } from '../sentCode';

type Values = BodyOf<typeof api.verifyCode>;

interface CodeForm {
  control: Control<Values>;
  submit: () => void;
  clear: () => void;
  isVerifying: boolean;
}

export function useCodeForm({ contact, acceptedVersion }: SentCode): CodeForm {
  const { control, handleSubmit, setError, reset } = useForm<Values>({
    resolver: yupResolver(api.verifyCode.body),
    defaultValues: { contact, acceptedVersion, code: '' },
    reValidateMode: 'onSubmit',
  });
  const verify = useApiMutation(api.verifyCode, {
    inlineError: true,
    onSuccess: async (signIn) => {
      await startSession(signIn);
      forgetSentCode();
    },
    onError: ({ message }) => {
      haptics.error();
      setError('code', { message });
    },
  });
  const submit = handleSubmit((body) => {
    if (!verify.isPending) verify.mutate({ body });
  }, haptics.error);

  // A whole code submits itself, whether typed, pasted or filled in from a text message.
  const code = useWatch({ control, name: 'code' });
  const submitIfWhole = useEffectEvent((typed: string) => {
    if (api.verifyCode.body.isValidSync({ contact, code: typed })) void submit();
  });
  useEffect(() => submitIfWhole(code), [code]);

  return { control, submit, clear: () => reset(), isVerifying: verify.isPending };
}
