import { api, SECOND_MS, type Video } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { setCached, useApiQuery } from '@/services/api';
import { findListedVideo } from '../cachedVideos';

const RENDER_POLL_MS = 5 * SECOND_MS;

const isRendering = (video?: Video): boolean =>
  video?.status === 'uploading' || video?.status === 'processing';

/** Reads a video now and after every detour. Any list's copy stands in until the answer comes. */
export function useFreshVideo(id: string): UseQueryResult<Video> {
  useEffect(() => {
    const listed = findListedVideo(id);
    if (listed) setCached(api.getVideo, { params: { id } }, listed);
  }, [id]);

  return useApiQuery(
    api.getVideo,
    { params: { id } },
    { staleTime: 0, refetchInterval: ({ state }) => isRendering(state.data) && RENDER_POLL_MS },
  );
}
