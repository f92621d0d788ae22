import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { api, type Video, type VideoDetails } from '@bogosa/contract';

import { withScratchFolder } from '../src/features/media';
import { addRenderedVideo } from '../src/features/videos';
import { paths } from '../src/platform/paths';
import type { Settings } from '../src/platform/settings';
import { mediaKey } from '../src/platform/store';
import type { TestMember } from './members';
import type { Shop } from './shop';

export interface VideoFixture extends Partial<VideoDetails> {
  /** The name of a clip in demo/media/videos, for a test that plays it. */
  demoClip?: string;
}

export const STAND_IN_BYTES = 'These bytes stand in for a video or its cover.';
const DEMO_CLIP_MS = 6000;

/** Where a shop that keeps its media in the folder has that file. */
export function storedPath({ dataDir }: Settings, id: string, extension = ''): string {
  return path.join(dataDir, mediaKey(id, extension));
}

/** Publishes a 6 s video without rendering it. */
export async function publishVideo(
  shop: Pick<Shop, 'context'>,
  creator: Pick<TestMember, 'id' | 'call'>,
  {
    demoClip,
    caption = 'My find of the week',
    visibility = 'public',
    productIds = [],
    moments,
  }: VideoFixture = {},
): Promise<Video> {
  const id = await withScratchFolder(shop.context.settings, async (folder) => {
    const standIn = path.join(folder, 'stand-in');
    await writeFile(standIn, STAND_IN_BYTES);
    const file = (extension: string): string =>
      demoClip ? path.join(paths.demoMedia, 'videos', demoClip + extension) : standIn;
    return addRenderedVideo(shop.context, {
      creatorId: creator.id,
      caption,
      visibility,
      productIds,
      moments,
      videoFile: file('.mp4'),
      smallFile: file('.mp4'),
      coverFile: file('.jpg'),
      durationMs: DEMO_CLIP_MS,
    });
  });
  return creator.call(api.getVideo, { params: { id } });
}
