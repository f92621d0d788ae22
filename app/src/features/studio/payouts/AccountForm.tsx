import { api, payoutAccountInputSchema, type PayoutAccount } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as yup from 'yup';
import { Button, closeUnlessUnsaved, Notice, Row, toast, useDiscardGuard } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { setCached, useApiMutation } from '@/services/api';
import { haptics } from '@/services/haptics';
import { StudioFrame } from '../parts/StudioFrame';
import { AccountFields } from './AccountFields';
import { payoutMessages } from './messages';

const formSchema = yup.object({ account: payoutAccountInputSchema });

interface AccountFormProps {
  current: PayoutAccount | null;
  onDone: () => void;
}

export function AccountForm({ current, onDone }: AccountFormProps): ReactElement {
  const text = useMessages(payoutMessages);
  const { cancel } = useMessages(commonMessages);
  const holderName = current?.holderName ?? '';
  const form = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { account: { bankName: '', accountNumber: '', holderName } },
  });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);
  const saving = useApiMutation(api.savePayoutAccount, {
    onSuccess: (account) => {
      setCached(api.getPayoutAccount, {}, { account });
      toast.success(text.accountSaved);
      onDone();
    },
  });
  const submit = form.handleSubmit(
    ({ account }) => saving.mutate({ body: account }),
    haptics.error,
  );
  const footer = (
    <Row>
      {current && <Button grow variant="plain" tone="muted" label={cancel} onPress={onDone} />}
      <Button grow label={text.saveAccount} loading={saving.isPending} onPress={submit} />
    </Row>
  );

  return (
    <StudioFrame
      title={text.account}
      back={current ? () => closeUnlessUnsaved(isDirty, onDone) : true}
      actions={null}
      onRefresh={undefined}
      footer={footer}
    >
      {!current && <Notice icon="wallet" message={text.formIntro} />}
      {current?.verified && <Notice tone="warning" message={text.changeWarning} />}
      <FormProvider {...form}>
        <AccountFields onSubmit={submit} />
      </FormProvider>
    </StudioFrame>
  );
}
