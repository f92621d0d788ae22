import * as yup from 'yup';

import { endpoint } from './endpoint';
import { shown } from './fields';

const outcome = {
  taps: shown.integer,
  /** What those taps sold, less refunds. */
  salesKrw: shown.integer,
};

const secondSchema = yup.object({
  second: shown.integer,
  /** The members' views that covered this second, each once. */
  watching: shown.integer,
  ...outcome,
  earnedKrw: shown.integer,
});
export type TimelineSecond = yup.InferType<typeof secondSchema>;

/** A video's figures over its own seconds, for all time. */
export const timelineSchema = yup.object({
  seconds: shown.list(secondSchema),
  /** With the taps that named no second, which are in none of `seconds`. */
  total: yup.object(outcome),
  /** The part of `total` from viewers who opened a shared link. */
  viaLink: yup.object(outcome),
});
export type Timeline = yup.InferType<typeof timelineSchema>;

export const timelineCalls = {
  getTimeline: endpoint({
    summary: "Read one of your videos' figures, second by second",
    method: 'get',
    path: '/studio/videos/:id/timeline',
    access: 'creator',
    response: timelineSchema,
  }),
};
