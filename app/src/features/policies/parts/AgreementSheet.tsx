import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, confirm, Notice, Sheet, Text } from '@/components';
import { useMessages } from '@/context';
import { errorMessage, invalidate, useApiMutation, useApiQuery } from '@/services/api';
import { signOut } from '@/services/session';
import { messages } from '../messages';
import { PolicyLinks } from './PolicyLinks';

/** Asks a member who signed in before the present terms were published. */
export function AgreementSheet(): ReactElement | null {
  const text = useMessages(messages);
  const version = useApiQuery(api.getStanding).data?.versionToAccept;
  const accepting = useApiMutation(api.acceptPolicies, {
    inlineError: true,
    onSettled: () => invalidate(api.getStanding),
  });
  if (!version) return null;

  const decline = async (): Promise<void> => {
    const question = {
      title: text.declineTitle,
      message: text.declineHint,
      confirmLabel: text.signOut,
    };
    if (await confirm({ ...question, icon: 'log-out-outline' })) await signOut();
  };
  return (
    <Sheet
      visible
      title={text.askTitle}
      onClose={decline}
      footer={
        <>
          <Notice tone="danger" message={accepting.error && errorMessage(accepting.error)} />
          <Button
            label={text.agree}
            loading={accepting.isPending}
            onPress={() => accepting.mutate({ body: { version } })}
          />
        </>
      }
    >
      <Text>{text.askHint}</Text>
      <PolicyLinks />
    </Sheet>
  );
}
