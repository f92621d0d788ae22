import { COMMISSION_PERCENT, limits } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, Card, Column, FormField, IconDisc, Screen, Text } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { useMe } from '@/services/session';
import { useShopForm } from '../hooks/useShopForm';
import { messages } from '../messages';
import { AccountSection, BusinessSection } from '../parts/PayoutDetails';

export function SellerSetupScreen(): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const isOnline = useOnline();
  const { isSeller } = useMe();
  const { form, submit, isSaving } = useShopForm();
  return (
    <Screen
      title={isSeller ? text.shopDetails : text.setup}
      footer={
        <Button
          label={isSeller ? common.save : text.openShop}
          disabled={!isOnline}
          loading={isSaving}
          onPress={submit}
        />
      }
    >
      {!isSeller && (
        <Column align="center" gap="sm">
          <IconDisc name="storefront-outline" size={72} />
          <Text variant="title" align="center">
            {text.setupTitle}
          </Text>
          <Text variant="secondary" tone="muted" align="center">
            {text.setupHint(COMMISSION_PERCENT)}
          </Text>
        </Column>
      )}
      <Card>
        <FormField
          control={form.control}
          name="shopName"
          label={text.shopName}
          hint={text.shopNameHint}
          limit={limits.profile.shopName}
          onSubmitEditing={() => submit()}
        />
      </Card>
      <FormProvider {...form}>
        <BusinessSection />
        <AccountSection onSubmit={submit} />
      </FormProvider>
    </Screen>
  );
}
