import { videoDetailsSchema, type ProductSummary } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';
import type { DraftDetails } from '../drafts/draft';

// The tag picker holds whole products, and keeps to the limit by itself.
const schema = videoDetailsSchema
  .omit(['productIds'])
  .shape({ products: yup.mixed<ProductSummary[]>().defined() });

export function useDetailsForm({
  caption,
  visibility,
  products,
}: DraftDetails): UseFormReturn<DraftDetails> {
  return useForm<DraftDetails>({
    resolver: yupResolver(schema),
    defaultValues: { caption, visibility, products },
    mode: 'onChange',
  });
}
