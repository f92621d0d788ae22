import { api, type Page, type ProductSummary, type Video } from '@bogosa/contract';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import { isNotFound, queryClient, rewriteCached, type CachedRecord } from '@/services/api';
import { videoCache } from '@/services/videoCache';

/** Other answers, such as the studio's figures, also go by a video's id. */
const isCardOf = (id: string, record: CachedRecord): record is CachedRecord & Video =>
  record.id === id && 'isLiked' in record;

/** Changes a video wherever the app shows it. No order changes. */
export function changeVideo(id: string, change: (video: Video) => Video): void {
  rewriteCached((record) => (isCardOf(id, record) ? { ...change(record) } : record));
}

export function dropVideo(id: string): void {
  rewriteCached((record) => (isCardOf(id, record) ? null : record));
  void videoCache.forget(id);
}

export function findListedVideo(id: string): Video | undefined {
  return queryClient
    .getQueriesData<{ pages: Page<CachedRecord>[] }>({
      predicate: ({ queryKey }) => queryKey[1] === 'list',
    })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .find((record) => isCardOf(id, record));
}

/** Call before changing a video on screen, or an answer already on its way would undo the change. */
export function stopRereading(): void {
  void queryClient.cancelQueries({ queryKey: [api.getVideo.path] });
}

function spread(products: ProductSummary[], video?: Video): void {
  rewriteCached((record) => {
    if (video && isCardOf(video.id, record)) return { ...video };
    const fresh = products.find(({ id }) => id === record.id);
    if (!fresh || !('stock' in record)) return record;
    const { title, priceKrw, stock, status, imageUrl } = fresh;
    return { ...record, title, priceKrw, stock, status, imageUrl };
  });
}

function spreadAnswer(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated') return;
  const { action } = event;
  const [path, , params] = event.query.queryKey as [string, string, { id: string }];

  if (action.type === 'success' && !action.manual) {
    if (path === api.getProduct.path) spread([action.data as ProductSummary]);
    if (path === api.getVideo.path) spread((action.data as Video).products, action.data as Video);
  } else if (action.type === 'error' && path === api.getVideo.path && isNotFound(action.error)) {
    dropVideo(params.id);
  }
}

/** Whatever any screen learns of a video or a product reaches every card that shows it. */
export function keepVideosInStep(): () => void {
  return queryClient.getQueryCache().subscribe(spreadAnswer);
}
