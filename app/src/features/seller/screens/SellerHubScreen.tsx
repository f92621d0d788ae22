import { useState, type ReactElement } from 'react';
import { Button, EmptyState, IconButton, Screen, UnderlineTabs } from '@/components';
import { useMessages } from '@/context';
import { useWorkload } from '@/features/orders';
import type { ScreenProps } from '@/navigation';
import { useMe } from '@/services/session';
import { messages } from '../messages';
import { ProductList } from '../parts/ProductList';
import { AllSalesList, ClaimedList, ToShipList } from '../shipping/SalesLists';

const SECTIONS = ['toShip', 'claims', 'orders', 'products'] as const;

export function SellerHubScreen({ navigation }: ScreenProps<'SellerHub'>): ReactElement {
  const text = useMessages(messages);
  const { shopName } = useMe();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('toShip');
  const { toShip, claims } = useWorkload().data ?? {};
  const counts = { toShip, claims, orders: 0, products: 0 };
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
      actions={
        <>
          <IconButton
            icon="wallet-outline"
            label={text.balance}
            onPress={() => navigation.navigate('SellerBalance')}
          />
          <IconButton icon="storefront-outline" label={text.shopDetails} onPress={openSetup} />
        </>
      }
      footer={<Button icon="add" label={text.addProduct} onPress={addProduct} />}
    >
      <UnderlineTabs
        label={text.hub}
        options={SECTIONS.map((value) => ({
          value,
          label: [text.sections[value], counts[value]].filter(Boolean).join(' '),
        }))}
        value={section}
        onChange={setSection}
      />
      {section === 'toShip' && <ToShipList />}
      {section === 'claims' && <ClaimedList />}
      {section === 'orders' && <AllSalesList />}
      {section === 'products' && <ProductList />}
    </Screen>
  );
}
