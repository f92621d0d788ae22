import { api, type NewProduct, type Product } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type Control, type Resolver } from 'react-hook-form';
import { toast, useDiscardGuard } from '@/components';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { call, errorMessage, invalidate, isRefusal, setCached } from '@/services/api';
import { haptics } from '@/services/haptics';
import { messages } from '../messages';
import {
  productFormSchema,
  toEdit,
  toNewProduct,
  toTyped,
  type CheckedProduct,
  type TypedProduct,
} from '../productForm';
import { usePhotos, type Photos } from './usePhotos';

export type ProductControl = Control<TypedProduct, unknown, CheckedProduct>;

interface ProductForm {
  control: ProductControl;
  photos: Photos;
  submit: () => void;
  isSaving: boolean;
}

const resolver = yupResolver(productFormSchema) as Resolver<TypedProduct, unknown, CheckedProduct>;

export function useProductForm(product?: Product): ProductForm {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const photos = usePhotos(product);
  const [stockSeen, setStockSeen] = useState(product?.stock ?? 0);
  const [idempotencyKey] = useState(randomUUID);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: toTyped(product),
  });
  const allowLeaving = useDiscardGuard(formState.isDirty || photos.isChanged);

  const saving = useMutation({
    meta: { inlineError: true },
    mutationFn: (body: NewProduct) =>
      product
        ? call(api.updateProduct, { params: { id: product.id }, body: toEdit(body, stockSeen) })
        : call(api.createProduct, { body, idempotencyKey }),
    onSuccess: (saved) => {
      setCached(api.getProduct, { params: { id: saved.id } }, saved);
      void invalidate(api.listProducts);
      toast.success(text.saved);
      allowLeaving();
      navigation.goBack();
    },
    onError: (error) => {
      if (!isRefusal(error) || error.code !== 'stock_changed')
        return toast.error(errorMessage(error));
      setStockSeen(Number(error.body.stock));
      setError('stock', { message: error.message }, { shouldFocus: true });
    },
  });

  const save = (checked: CheckedProduct): void => {
    if (photos.imageIds) saving.mutate(toNewProduct(checked, photos.imageIds));
    else toast.error(text.photosUnfinished);
  };

  return {
    control,
    photos,
    submit: handleSubmit(save, haptics.error),
    isSaving: saving.isPending || saving.isSuccess,
  };
}
