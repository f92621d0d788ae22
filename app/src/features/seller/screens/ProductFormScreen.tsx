import { api, type Product } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, EmptyState, QueryPlaceholder, Screen } from '@/components';
import { PhotoRail } from '@/components/PhotoRail';
import { commonMessages, useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { useOnline } from '@/services/online';
import { useMe } from '@/services/session';
import { useProductForm } from '../hooks/useProductForm';
import { messages } from '../messages';
import { FigureFields } from '../parts/FigureFields';
import { OptionFields } from '../parts/OptionFields';
import { AudienceFields, DetailFields } from '../parts/ProductFields';

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  const id = route.params?.id;
  return id ? <ExistingProduct key={id} id={id} /> : <ProductEditor />;
}

/** The form starts from a fresh read, so that saving does not bring old values back. */
function ExistingProduct({ id }: { id: string }): ReactElement {
  const text = useMessages(messages);
  const query = useApiQuery(api.getProduct, { params: { id } }, { refetchOnMount: 'always' });
  const me = useMe();
  const product = query.isFetchedAfterMount ? query.data : undefined;
  if (product?.sellerId === me.id) return <ProductEditor product={product} />;
  return (
    <Screen title={text.editProduct} scroll={false}>
      {product ? (
        <EmptyState icon="lock-closed-outline" tone="muted" title={text.notYours} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}

function ProductEditor({ product }: { product?: Product }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const isOnline = useOnline();
  const [opened] = useState(product);
  const { form, photos, submit, isSaving } = useProductForm(opened);
  return (
    <Screen
      title={product ? text.editProduct : text.addProduct}
      footer={
        <Button
          label={photos.isUploading ? text.waitingForPhotos : common.save}
          disabled={!isOnline}
          loading={isSaving || photos.isUploading}
          onPress={submit}
        />
      }
    >
      <PhotoRail hasCover photos={photos} />
      <DetailFields form={form} />
      <OptionFields form={form} />
      <FigureFields form={form} held={product?.held} />
      <AudienceFields form={form} />
    </Screen>
  );
}
