import { api, type ReportTarget } from '@bogosa/contract';
import { invalidate, rewriteCached, type CachedRecord } from '@/services/api';
import { videoCache } from '@/services/videoCache';

export interface Reported {
  type: ReportTarget;
  id: string;
}

/** Ids are unique across kinds, so a match is the target itself or something that it made. */
function namesTarget(record: CachedRecord, id: string): boolean {
  const { peer } = record as { peer?: { id: string } };
  return [record.id, record.creatorId, record.authorId, record.senderId, peer?.id].includes(id);
}

/** Takes the target off every screen now, without waiting for each to ask the server again. */
export function hideReported({ type, id }: Reported): void {
  rewriteCached((record) => (namesTarget(record, id) ? null : record));
  if (type === 'video') void videoCache.forget(id);
  // These hold counts and previews that only the server can redo.
  void invalidate(api.listComments, api.listConversations, api.countUnread);
}
