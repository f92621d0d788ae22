import { api, limits, type Product, type Submission } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { toast, useDiscardGuard, useFormSave } from '@/components';
import { usePhotos, type Photos } from '@/components/PhotoRail';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { call, invalidate, isRefusal, setCached } from '@/services/api';
import { haptics } from '@/services/haptics';
import { messages } from '../messages';
import { movedStocks, toEdit, toFields, toNewProduct, type ProductFields } from '../productBodies';
import { productFormSchema, toTyped, type CheckedProduct, type TypedProduct } from '../productForm';

export type ProductForm = UseFormReturn<TypedProduct, unknown, CheckedProduct>;
type ProductResolver = Resolver<TypedProduct, unknown, CheckedProduct>;

interface ProductEditing {
  form: ProductForm;
  photos: Photos;
  submit: () => void;
  isSaving: boolean;
}

const resolver: ProductResolver = (typed, ...rest) =>
  (yupResolver(productFormSchema(typed)) as unknown as ProductResolver)(typed, ...rest);

function fieldsOf(product: Product): ProductFields {
  const typed = toTyped(product);
  return toFields(productFormSchema(typed).cast(typed), product.imageIds, product);
}

/** `product` is as the form opened with it. */
export function useProductForm(product?: Product): ProductEditing {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const photos = usePhotos(
    limits.product.images,
    product?.images.map((uri, place) => ({ uri, mediaId: product.imageIds[place] })),
  );
  const form = useForm({
    resolver,
    defaultValues: toTyped(
      product,
      text.lists.map(({ label }) => label),
    ),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || photos.isChanged);
  const lastRead = useRef<Product>(undefined);

  const saveEdit = async (
    opened: Product,
    attempt: Submission<ProductFields>,
  ): Promise<Product> => {
    const params = { id: opened.id };
    const send = (seen: Product): Promise<Product> =>
      call(api.updateProduct, { params, body: toEdit(attempt, opened, seen) });
    const seen = lastRead.current ?? opened;
    try {
      return await send(seen);
    } catch (error) {
      if (!isRefusal(error) || error.code !== 'stock_changed') throw error;
      lastRead.current = await call(api.getProduct, { params });
      const moved = movedStocks(attempt, seen, lastRead.current);
      // The change was this form's own, saved by a try whose reply was lost.
      if (moved.length === 0) return send(lastRead.current);
      for (const { key, stock } of moved) {
        form.setError(
          `figures.${key}.stock`,
          { message: text.stockMoved(stock) },
          { shouldFocus: true },
        );
      }
      throw error;
    }
  };

  const { save, isSaving } = useFormSave({
    opened: product && fieldsOf(product),
    send: (attempt: Submission<ProductFields>) =>
      product
        ? saveEdit(product, attempt)
        : call(api.createProduct, {
            body: toNewProduct(attempt.values),
            idempotencyKey: attempt.idempotencyKey,
          }),
    onSaved: (saved) => {
      setCached(api.getProduct, { params: { id: saved.id } }, saved);
      void invalidate(api.listProducts);
      toast.success(text.saved);
      allowLeaving();
      navigation.goBack();
    },
  });

  const saveChecked = (checked: CheckedProduct): void => {
    if (photos.imageIds) save(toFields(checked, photos.imageIds, product));
    else toast.error(photos.unfinished ?? text.waitingForPhotos);
  };
  const refuse = (): void => {
    haptics.error();
    toast.error(text.checkFields);
  };

  return { form, photos, submit: form.handleSubmit(saveChecked, refuse), isSaving };
}
