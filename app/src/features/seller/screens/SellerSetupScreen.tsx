import { api, COMMISSION_PERCENT, limits, type User } from '@bogosa/contract';
import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button, Card, Column, IconDisc, QueryPlaceholder, Screen, Text } from '@/components';
import { FormField } from '@/components/FormField';
import { commonMessages, useMessages } from '@/context';
import { useApiQuery } from '@/services/api';
import { useOnline } from '@/services/online';
import { useMe } from '@/services/session';
import { useShopForm } from '../hooks/useShopForm';
import { messages } from '../messages';
import { AccountSection, BusinessSection } from '../parts/PayoutDetails';

/** The form starts from a fresh read, since the shop may have been set up on another device. */
export function SellerSetupScreen(): ReactElement {
  const text = useMessages(messages);
  const { isSeller } = useMe();
  const query = useApiQuery(api.getMe, {}, { refetchOnMount: 'always' });
  if (query.isFetchedAfterMount && query.data) return <ShopEditor member={query.data} />;
  return (
    <Screen title={isSeller ? text.shopDetails : text.setup} scroll={false}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}

function ShopEditor({ member }: { member: User }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const isOnline = useOnline();
  const [opened] = useState(member);
  const { isSeller } = opened;
  const { form, submit, isSaving } = useShopForm(opened);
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
