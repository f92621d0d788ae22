import { createContext, use } from 'react';

/** How a screen came to its first video. It says nothing of those that are swiped to. */
export interface Opening {
  videoId: string;
  startMs?: number;
  viaLink?: boolean;
}

export const OpeningContext = createContext<Opening | null>(null);

export function useOpening(videoId: string): Omit<Opening, 'videoId'> {
  const opening = use(OpeningContext);
  return opening?.videoId === videoId ? opening : {};
}
