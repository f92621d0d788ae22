import type { PayoutAccount } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Chip, ChipRow, Column, FormField, Notice, Row } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { useAccountForm } from '../hooks/useAccountForm';
import { moneyMessages } from '../moneyMessages';
import { StudioFrame } from './StudioFrame';

interface AccountFormProps {
  current: PayoutAccount | null;
  onDone: () => void;
}

export function AccountForm({ current, onDone }: AccountFormProps): ReactElement {
  const text = useMessages(moneyMessages);
  const { cancel } = useMessages(commonMessages);
  const { control, bankName, pickBank, submit, isSaving } = useAccountForm(current, onDone);
  const footer = (
    <Row>
      {current && <Button grow variant="plain" tone="muted" label={cancel} onPress={onDone} />}
      <Button grow label={text.saveAccount} loading={isSaving} onPress={submit} />
    </Row>
  );

  return (
    <StudioFrame title={text.account} actions={null} onRefresh={undefined} footer={footer}>
      {!current && <Notice icon="wallet" message={text.formIntro} />}
      {current?.verified && <Notice tone="warning" message={text.changeWarning} />}
      <Column gap="xs">
        <FormField control={control} name="bankName" label={text.bank} autoCorrect={false} />
        <ChipRow role="radiogroup">
          {text.banks.map((bank) => (
            <Chip
              key={bank}
              role="radio"
              label={bank}
              selected={bank === bankName}
              onPress={() => pickBank(bank)}
            />
          ))}
        </ChipRow>
      </Column>
      <FormField
        control={control}
        name="accountNumber"
        label={text.accountNumber}
        hint={text.formHint}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="holderName"
        label={text.holder}
        hint={text.holderHint}
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </StudioFrame>
  );
}
