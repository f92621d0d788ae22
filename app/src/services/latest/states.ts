import type { ProductSummary, Profile, Video } from '@bogosa/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { videoCache } from '@/services/videoCache';
import { LatestState, tick } from './LatestState';

const useRevision = create(tick);
const announce = (): void => useRevision.setState(tick());

export const latest = {
  videos: new LatestState<Video>(announce),
  products: new LatestState<ProductSummary>(announce),
  /** Dropping a member takes their videos off every screen too. */
  members: new LatestState<Pick<Profile, 'isFollowed'>>(announce),
};

export function forgetLatest(): void {
  for (const states of Object.values(latest)) states.clear();
}

export function dropVideo(id: string): void {
  latest.videos.drop(id);
  void videoCache.forget(id);
}

/** So that a card whose state is unchanged stays the same object, and costs no render. */
const lastShown = new WeakMap<Video, Video>();

function latestVideo(copy: Video): Video | null {
  const video = latest.videos.read(copy.id, copy);
  const creator = video && latest.members.read(video.creatorId, video);
  if (!video || !creator) return null;
  const products = video.products.flatMap((chip) => latest.products.read(chip.id, chip) ?? []);
  const shown = replaceEqualDeep(lastShown.get(copy) ?? copy, {
    ...video,
    isFollowed: creator.isFollowed,
    products,
  });
  lastShown.set(copy, shown);
  return shown;
}

/** Any list's copies as they now stand, less the videos that are gone. */
export function latestVideos(copies: Video[]): Video[] {
  return copies.flatMap((copy) => latestVideo(copy) ?? []);
}

export function useLatestVideos(copies: Video[]): Video[] {
  return useRevision(useShallow(() => latestVideos(copies)));
}

/** The ids of those copies that are gone. */
export function useGoneVideoIds(copies: () => Video[]): string[] {
  return useRevision(
    useShallow(() => copies().flatMap((copy) => (latestVideo(copy) ? [] : copy.id))),
  );
}

export function useLatestProfile(copy: Profile): Profile {
  const isFollowed = useRevision(() => (latest.members.read(copy.id, copy) ?? copy).isFollowed);
  const followerCount = copy.followerCount + Number(isFollowed) - Number(copy.isFollowed);
  return { ...copy, isFollowed, followerCount };
}
