import { videoDetailsSchema } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as yup from 'yup';
import type { DraftDetails } from '../drafts/draft';

// Tags and moments keep to their rules by themselves.
const schema = videoDetailsSchema.omit(['productIds', 'moments']).shape({
  products: yup.mixed<DraftDetails['products']>().defined(),
  moments: yup.mixed<DraftDetails['moments']>().defined(),
});

export function useDetailsForm({
  caption,
  visibility,
  products,
  moments,
}: DraftDetails): UseFormReturn<DraftDetails> {
  return useForm<DraftDetails>({
    resolver: yupResolver(schema),
    defaultValues: { caption, visibility, products, moments },
    mode: 'onChange',
  });
}
