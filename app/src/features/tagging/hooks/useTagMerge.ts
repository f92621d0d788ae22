import {
  api,
  fitMoments,
  trackListChanges,
  type Moment,
  type VideoDetails,
} from '@bogosa/contract';
import { useState } from 'react';
import { call } from '@/services/api';

type Changes = Partial<VideoDetails>;

interface Tagged {
  id: string;
  products: { id: string }[];
  moments?: Moment[];
}

const idsIn = ({ products }: Tagged): string[] => products.map(({ id }) => id);

/** Tags and moments are saved as whole lists, so those edited elsewhere meanwhile are merged in. */
export function useTagMerge(opened: Tagged): (changes: Changes) => Promise<Changes> {
  const [mergeTags] = useState(() => trackListChanges(idsIn(opened)));
  const [mergeMoments] = useState(() => trackListChanges(opened.moments ?? []));
  return async (changes) => {
    if (!changes.productIds && !changes.moments) return changes;
    const latest = await call(api.getVideo, { params: { id: opened.id } });
    const productIds = changes.productIds && mergeTags(changes.productIds, idsIn(latest));
    const tagged = { productIds: productIds ?? idsIn(latest), durationMs: latest.durationMs };
    const moments =
      changes.moments && fitMoments(mergeMoments(changes.moments, latest.moments), tagged);
    return { ...changes, productIds, moments };
  };
}
