import type { PayoutAccountInput } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip, ChipRow, Column } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { payoutMessages } from './messages';

/** For a form that holds a payout account under `account`. */
export function AccountFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const text = useMessages(payoutMessages);
  const { control, setValue } = useFormContext<{ account: PayoutAccountInput }>();
  const bankName = useWatch({ control, name: 'account.bankName' });
  const pickBank = (name: string): void =>
    setValue('account.bankName', name, { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <Column gap="xs">
        <FormField
          control={control}
          name="account.bankName"
          label={text.bank}
          autoCorrect={false}
        />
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
        name="account.accountNumber"
        label={text.accountNumber}
        hint={text.formHint}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormField
        control={control}
        name="account.holderName"
        label={text.holder}
        hint={text.holderHint}
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
