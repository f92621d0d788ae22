import type { Address } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Card, FormField, SectionTitle } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { AddressText } from '@/features/orders';
import { messages } from '../messages';

interface AddressCardProps {
  form: UseFormReturn<Address>;
  remembered: Address | null;
}

export function AddressCard({ form, remembered }: AddressCardProps): ReactElement {
  const text = useMessages(messages);
  const [isEditing, setEditing] = useState(remembered === null);
  const { control, setFocus } = form;
  const leadsTo = (next: keyof Address) =>
    ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(next),
    }) as const;

  if (remembered && !isEditing) {
    const change = (
      <Button
        compact
        variant="plain"
        label={text.change}
        aria-label={text.changeAddress}
        onPress={() => setEditing(true)}
        style={styles.change}
      />
    );
    return (
      <Card>
        <SectionTitle icon="location-outline" title={text.shipTo} action={change} />
        <AddressText address={remembered} />
      </Card>
    );
  }
  return (
    <Card>
      <SectionTitle icon="location-outline" title={text.shipTo} />
      <FormField
        control={control}
        name="recipient"
        label={text.recipient}
        autoComplete="name"
        {...leadsTo('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={text.phone}
        inputMode="tel"
        autoComplete="tel"
        {...leadsTo('postcode')}
      />
      <FormField
        control={control}
        name="postcode"
        label={text.postcode}
        placeholder={text.examples.postcode}
        inputMode="numeric"
        autoComplete="postal-code"
        {...leadsTo('line1')}
      />
      <FormField
        control={control}
        name="line1"
        label={text.line1}
        placeholder={text.examples.line1}
        autoComplete="address-line1"
        {...leadsTo('line2')}
      />
      <FormField
        control={control}
        name="line2"
        label={text.line2}
        hint={text.remembered}
        autoComplete="address-line2"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ change: { marginVertical: -space.md, marginRight: -space.sm } });
