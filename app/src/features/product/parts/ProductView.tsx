import type { Product } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Card,
  Column,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  ShareButton,
} from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useCartCount } from '@/features/cart';
import { useNoteViewed } from '@/features/library';
import { SaleDisclosure, SellerFacts } from '@/features/policies';
import { openTab, useAppNavigation } from '@/navigation';
import { useMyId, useSession } from '@/services/session';
import { usePhotos } from '../hooks/usePhotos';
import { usePurchase } from '../hooks/usePurchase';
import { messages } from '../messages';
import { BuyBar } from './BuyBar';
import { Choice, ChoiceSheet } from './Choice';
import { Description } from './Description';
import { Gallery } from './Gallery';
import { LongPicture } from './LongPicture';
import { MakeVideo } from './MakeVideo';
import { Offer } from './Offer';
import { VideoRail } from './VideoRail';

interface ProductViewProps {
  product: Product;
  onRefresh: () => Promise<unknown>;
}

export function ProductView({ product, onRefresh }: ProductViewProps): ReactElement {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const cartCount = useCartCount();
  const purchase = usePurchase(product);
  const photos = usePhotos(product.images);
  const { id, seller } = product;
  const isEditable = useMyId() === seller.id && product.status !== 'hidden';
  const isCreator = useSession(({ member }) => member?.isCreator);
  useNoteViewed(id);

  return (
    <Screen
      title={seller.shopName}
      padded={false}
      onRefresh={onRefresh}
      actions={
        <>
          {isEditable && (
            <IconButton
              icon="create-outline"
              label={text.edit}
              onPress={() => navigation.push('ProductForm', { id })}
            />
          )}
          {product.status !== 'hidden' && <ShareButton kind="products" id={id} />}
          <IconButton
            icon="cart-outline"
            label={text.cart}
            badge={cartCount}
            onPress={() => openTab('Cart')}
          />
        </>
      }
      footer={<BuyBar product={product} purchase={purchase} />}
    >
      <Gallery photos={photos} />
      <Column gap="lg" style={styles.details}>
        <Offer product={product} purchase={purchase} />
        {purchase.isAvailable && (
          <Card style={styles.choice}>
            <Choice product={product} purchase={purchase} />
          </Card>
        )}
        <RowGroup>
          <ListRow
            leading={<Avatar user={{ ...seller, displayName: seller.shopName }} />}
            title={seller.shopName}
            subtitle={`@${seller.handle}`}
            onPress={() => navigation.push('Member', { id: seller.id, shelf: 'products' })}
          />
        </RowGroup>
        {isCreator && purchase.isAvailable && <MakeVideo product={product} />}
        <Description description={product.description} />
        <VideoRail productId={id} />
        <SaleDisclosure>
          <SellerFacts seller={seller} />
        </SaleDisclosure>
      </Column>
      {photos.map((photo, index) => (
        <LongPicture key={photo.uri} photo={photo} label={text.photo(index + 1, photos.length)} />
      ))}
      <ChoiceSheet product={product} purchase={purchase} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { padding: space.lg },
  choice: { paddingVertical: space.sm },
});
