import * as yup from 'yup';

import { timeField } from './edits';
import { id } from './fields';
import type { Localized } from './localized';

/** When a tagged product is on screen. Its times are on the finished video, and may overlap another's. */
export const momentSchema = yup.object({
  productId: id().required(),
  startMs: timeField.required(),
  endMs: timeField.required().moreThan(yup.ref('startMs'), {
    en: 'A moment must end after it starts',
    ko: '등장 구간이 끝나는 시간은 시작 시간보다 뒤여야 해요',
  }),
});
export type Moment = yup.InferType<typeof momentSchema>;

interface TaggedVideo {
  productIds: readonly string[];
  durationMs: number;
}

/** Why one of these moments could never show, or null if all can. */
export function momentProblem(moments: readonly Moment[], video: TaggedVideo): Localized | null {
  if (moments.some(({ productId }) => !video.productIds.includes(productId))) {
    return {
      en: "A moment names a product that isn't tagged",
      ko: '태그하지 않은 상품의 등장 구간이 있어요',
    };
  }
  if (moments.every(({ startMs }) => startMs < video.durationMs)) return null;
  return {
    en: 'A moment must start before the video ends',
    ko: '등장 구간은 영상이 끝나기 전에 시작해야 해요',
  };
}

/** Those of the moments that the video can show, cut to its length, earliest first. */
export function fitMoments(moments: readonly Moment[], video: TaggedVideo): Moment[] {
  return moments
    .filter((moment) => !momentProblem([moment], video))
    .map((moment) => ({ ...moment, endMs: Math.min(moment.endMs, video.durationMs) }))
    .sort((one, other) => one.startMs - other.startMs);
}
