import { limits, productSummarySchema, TOO_MANY_TAGS, type ProductSummary } from '@bogosa/contract';
import { useState } from 'react';
import { useLocalize } from '@/context';
import { haptics } from '@/services/haptics';

export interface TagsProps {
  value: ProductSummary[];
  onChange: (products: ProductSummary[]) => void;
}

interface Tagging {
  isTagged: (product: ProductSummary) => boolean;
  toggle: (product: ProductSummary) => void;
  /** Why the last product was not added. */
  refusal: string | undefined;
}

/** A search gives whole products; a draft need keep only this much of each. */
export function summarize(product: ProductSummary): ProductSummary {
  return productSummarySchema.cast(product, { stripUnknown: true });
}

export function useTagging({ value, onChange }: TagsProps): Tagging {
  const localize = useLocalize();
  const [isRefused, setRefused] = useState(false);
  const isTagged = (product: ProductSummary): boolean => value.some(({ id }) => id === product.id);

  const toggle = (product: ProductSummary): void => {
    const others = value.filter(({ id }) => id !== product.id);
    const isOneTooMany = others.length >= limits.video.tags;
    setRefused(isOneTooMany);
    if (isOneTooMany) return haptics.warning();
    haptics.tap();
    onChange(isTagged(product) ? others : [...others, summarize(product)]);
  };
  return { isTagged, toggle, refusal: isRefused ? localize(TOO_MANY_TAGS) : undefined };
}
