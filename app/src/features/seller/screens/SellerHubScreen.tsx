import { useState, type ReactElement } from 'react';
import { Button, EmptyState, IconButton, Screen, UnderlineTabs } from '@/components';
import { useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { ProductList, SalesList } from '../parts/HubLists';

const SECTIONS = ['toShip', 'orders', 'products'] as const;

export function SellerHubScreen({ navigation }: ScreenProps<'SellerHub'>): ReactElement {
  const text = useMessages(messages);
  const { shopName } = useMe();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('toShip');
  const openSetup = (): void => navigation.navigate('SellerSetup');
  const addProduct = (): void => {
    setSection('products');
    navigation.navigate('ProductForm');
  };

  if (!shopName) {
    return (
      <Screen title={text.hub} scroll={false}>
        <EmptyState
          icon="storefront-outline"
          title={text.setupTitle}
          action={{ label: text.setup, onPress: openSetup }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={text.hub}
      subtitle={shopName}
      scroll={false}
      actions={<IconButton icon="storefront-outline" label={text.renameShop} onPress={openSetup} />}
      footer={<Button icon="add" label={text.addProduct} onPress={addProduct} />}
    >
      <UnderlineTabs
        label={text.hub}
        options={SECTIONS.map((value) => ({ value, label: text.sections[value] }))}
        value={section}
        onChange={setSection}
      />
      {section === 'toShip' && <SalesList status="paid" />}
      {section === 'orders' && <SalesList />}
      {section === 'products' && <ProductList />}
    </Screen>
  );
}
