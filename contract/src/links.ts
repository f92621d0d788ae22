/** What can be shared, by the first part of its screen's address. */
export const SHARED_KINDS = ['videos', 'products', 'members'] as const;
export type SharedKind = (typeof SHARED_KINDS)[number];

export function sharedPath(kind: SharedKind, id: string): string {
  return `${kind}/${id}`;
}

/** The element with which the server's page starts a linked video, before the app has loaded. */
export const OPENING_VIDEO_ID = 'opening-video';
