import { api, SECOND_MS, type Video } from '@bogosa/contract';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '@/services/api';

const RENDER_POLL_MS = 5 * SECOND_MS;
/** A video that loops on screen may be removed, or its products sold out. */
const LOOPING_POLL_MS = 30 * SECOND_MS;

const isRendering = (video?: Video): boolean =>
  video?.status === 'uploading' || video?.status === 'processing';

/** Reads a video now, after every detour, and now and then while it stays on screen. */
export function useFreshVideo(id: string): UseQueryResult<Video> {
  const isFocused = useIsFocused();
  return useApiQuery(
    api.getVideo,
    { params: { id } },
    {
      staleTime: 0,
      refetchInterval: ({ state }) =>
        isRendering(state.data) ? RENDER_POLL_MS : isFocused && LOOPING_POLL_MS,
    },
  );
}
