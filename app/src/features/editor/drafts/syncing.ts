// Once a try has reached the server, the video can be edited there too, from any device.
import type { SentVideo, Video, VideoDetails } from '@bogosa/contract';
import { lengthOf, toEdit, toVideoDetails, type Draft } from './draft';

/** The server gives an object's keys in an order of its own. */
function isSame(one: unknown, other: unknown): boolean {
  const sorted = (_key: string, value: unknown): unknown =>
    value?.constructor === Object
      ? Object.entries(value)
          .filter(([, part]) => part !== undefined)
          .sort()
      : value;
  return JSON.stringify(one, sorted) === JSON.stringify(other, sorted);
}

export function detailsOf(draft: Draft): VideoDetails {
  return toVideoDetails(draft, lengthOf(draft));
}

/** The video's present details, except for those that were since changed in the draft. */
export function withEditsOf(draft: Draft, video: Video): Partial<Draft> {
  const [here, there] = [detailsOf(draft), toVideoDetails(video, video.durationMs)];
  const { synced = here } = draft;
  const takes = (field: keyof VideoDetails): boolean =>
    isSame(here[field], synced[field]) && !isSame(here[field], there[field]);
  return {
    videoId: video.id,
    synced: there,
    ...(takes('caption') && { caption: video.caption }),
    ...(takes('visibility') && { visibility: video.visibility }),
    ...(takes('productIds') && { products: video.products }),
    ...(takes('moments') && { moments: video.moments }),
  };
}

/** The server has all that the draft holds, so a try whose reply was lost needs no retry. */
export function hasArrived(draft: Draft, { video, edit, coverMs }: SentVideo): boolean {
  return (
    video.status !== 'failed' &&
    draft.coverMs === coverMs &&
    isSame(toEdit(draft), edit) &&
    isSame(detailsOf(draft), toVideoDetails(video, video.durationMs))
  );
}
