import { api, type Business, type PayoutAccountInput } from '@bogosa/contract';
import type { ComponentProps, ReactElement } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { Card, ListRow, QueryPlaceholder, RowGroup, SectionTitle, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { useMessages } from '@/context';
import { AccountFields } from '@/features/studio';
import { useAppNavigation } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { useMe } from '@/services/session';
import { setupMessages } from '../setupMessages';

type Keypad = Pick<ComponentProps<typeof FormField>, 'inputMode' | 'autoComplete' | 'placeholder'>;

const BUSINESS_FIELDS: Record<keyof Business, Keypad> = {
  name: { autoComplete: 'organization' },
  representative: { autoComplete: 'name' },
  registrationNo: { inputMode: 'numeric', placeholder: '000-00-00000' },
  mailOrderNo: {},
  address: { autoComplete: 'street-address' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
};

export function BusinessSection(): ReactElement {
  const text = useMessages(setupMessages);
  const { control } = useFormContext<{ business: Business }>();
  return (
    <>
      <SectionTitle icon="briefcase" title={text.business} />
      <Card>
        <Text variant="secondary" tone="muted">
          {text.businessHint}
        </Text>
        {(Object.keys(BUSINESS_FIELDS) as (keyof Business)[]).map((name) => (
          <FormField
            key={name}
            control={control}
            name={`business.${name}`}
            label={text.fields[name]}
            hint={name === 'address' ? text.addressHint : undefined}
            autoCorrect={false}
            {...BUSINESS_FIELDS[name]}
          />
        ))}
      </Card>
    </>
  );
}

/** A member has one account for both roles, so a creator's is shown rather than asked for again. */
export function AccountSection({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const text = useMessages(setupMessages);
  const navigation = useAppNavigation();
  const { isCreator, isSeller } = useMe();
  const mayHaveOne = isCreator || isSeller;
  const saved = useApiQuery(api.getPayoutAccount, {}, { enabled: mayHaveOne });
  const { dirtyFields } = useFormState<{ account: PayoutAccountInput }>({ name: 'account' });
  // What has been typed stays in sight, since Save would send it.
  const account = dirtyFields.account ? undefined : saved.data?.account;
  return (
    <>
      <SectionTitle icon="wallet" title={text.account} />
      {account ? (
        <RowGroup>
          <ListRow
            icon="business"
            title={account.accountMasked}
            subtitle={`${account.bankName} · ${account.holderName}`}
            onPress={() => navigation.navigate('Payouts')}
          />
        </RowGroup>
      ) : mayHaveOne && !saved.data && !dirtyFields.account ? (
        <QueryPlaceholder query={saved} />
      ) : (
        <Card>
          <Text variant="secondary" tone="muted">
            {text.accountHint}
          </Text>
          <AccountFields onSubmit={onSubmit} />
        </Card>
      )}
    </>
  );
}
