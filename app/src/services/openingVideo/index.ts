import type { OpeningVideo } from './types';

/** A phone has no page before the app. */
export const openingVideo: OpeningVideo = {
  cardOf: () => undefined,
  handOver: () => undefined,
  dismiss: () => undefined,
};
