import type { ReactElement } from 'react';
import { Button, Screen } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { SignInAgreement } from '@/features/policies';
import { useSignInForm } from '../hooks/useSignInForm';
import { messages } from '../messages';
import { Intro } from '../parts/Intro';

export function SignInScreen(): ReactElement {
  const text = useMessages(messages);
  const { control, submit, isSending } = useSignInForm();
  return (
    <Screen>
      <Intro icon="key" title={text.signInTitle} hint={text.signInHint} />
      <FormField
        control={control}
        name="contact"
        label={text.contact}
        placeholder="010-1234-5678"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button label={text.sendCode} loading={isSending} onPress={submit} />
      <SignInAgreement />
    </Screen>
  );
}
