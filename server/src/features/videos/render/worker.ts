import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { limits, MINUTE_MS, SECOND_MS } from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { describeError } from '../../../platform/log';
import { isStoreDown } from '../../../platform/store';
import { withScratchFolder } from '../../media';
import { fetchClips, planClips } from '../edits';
import { deleteVideoFiles, keepVideoFiles } from '../files';
import { addSmallRendition } from './backfill';
import { encodeVideo, extractCover } from './encode';
import { failureOf, INTERRUPTED, TOO_SLOW } from './failures';
import {
  type Attempt,
  beginAttempt,
  endAttempt,
  findWaitingRender,
  giveBack,
  type Outcome,
  renewLease,
} from './queue';

const HEARTBEAT_MS = 3 * SECOND_MS;
const POLL_MS = 500;
const STORE_REST_MS = 5 * SECOND_MS;
/** An edit that takes the server down with it must not do so for ever. */
const MAX_ATTEMPTS = 5;

/** Leaves both renditions and the cover in the store, under the attempt's id. */
async function renderFiles(ctx: Context, attempt: Attempt, signal: AbortSignal): Promise<void> {
  const { settings } = ctx;
  const { edit, look, coverMs } = attempt;
  const clips = await planClips(ctx, ctx.db, attempt.creatorId, edit);
  await withScratchFolder(settings, async (cwd) => {
    const plan = {
      clips: await fetchClips(ctx, clips, cwd),
      look,
      subtitles: edit.subtitles ?? [],
    };
    const renditions = await encodeVideo(settings, plan, { cwd, signal });
    const cover = await extractCover(settings, plan, coverMs, { cwd, signal });
    await keepVideoFiles(ctx, attempt.attemptId, { ...renditions, cover });
  });
}

/** Undefined if the render was called off or the store is down, which is no fault of the video's. */
async function tryRender(
  ctx: Context,
  attempt: Attempt,
  stopping: AbortSignal,
): Promise<Outcome | undefined> {
  if (attempt.attempts > MAX_ATTEMPTS) return { failure: INTERRUPTED };
  const leaseLost = new AbortController();
  // Counted in heartbeats, which leave out the time that the machine was asleep.
  const timeLimit = new AbortController();
  let workedMs = 0;
  const heartbeat = setInterval(() => {
    workedMs += HEARTBEAT_MS;
    if (workedMs >= limits.video.renderMs) timeLimit.abort();
    renewLease(ctx, attempt).then(
      (isOurs) => isOurs || leaseLost.abort(),
      (error: unknown) => ctx.log.warn('Render heartbeat failed', { error: describeError(error) }),
    );
  }, HEARTBEAT_MS);
  const signal = AbortSignal.any([stopping, leaseLost.signal, timeLimit.signal]);

  try {
    await renderFiles(ctx, attempt, signal);
    return { mediaId: attempt.attemptId };
  } catch (error) {
    if (stopping.aborted || leaseLost.signal.aborted) return undefined;
    if (isStoreDown(error))
      return await sleep(STORE_REST_MS, undefined, { signal }).catch(() => undefined);
    ctx.log.warn('Render failed', { videoId: attempt.videoId, error: describeError(error) });
    return { failure: timeLimit.signal.aborted ? TOO_SLOW : failureOf(error, attempt.edit) };
  } finally {
    clearInterval(heartbeat);
  }
}

/** False if no render was waiting. */
async function renderNext(ctx: Context, stopping: AbortSignal): Promise<boolean> {
  const videoId = await findWaitingRender(ctx.db);
  if (!videoId) return false;
  const attempt = await beginAttempt(ctx, videoId);
  if (!attempt) return true;
  const outcome = await tryRender(ctx, attempt, stopping);
  if (!outcome) await giveBack(ctx, attempt);
  else if (!(await endAttempt(ctx, attempt, outcome))) {
    await deleteVideoFiles(ctx, attempt.attemptId);
  }
  return true;
}

/** Gives a function that stops the workers, and hands their renders back to the queue. */
export function startRenderWorkers(ctx: Context): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  /** Rests when the job finds no work, or fails. */
  const repeat = async (job: typeof renderNext, restMs: number): Promise<void> => {
    while (!signal.aborted) {
      const hasWorked = await job(ctx, signal).catch((error: unknown) => {
        if (!signal.aborted) ctx.log.warn('Render worker failed', { error: describeError(error) });
      });
      if (!hasWorked) await sleep(restMs, undefined, { signal }).catch(() => undefined);
    }
  };
  const { renderWorkers } = ctx.settings;
  // Each worker listens to the signal while it rests.
  setMaxListeners(0, signal);
  const workers = Array.from({ length: renderWorkers }, () => repeat(renderNext, POLL_MS));
  if (renderWorkers > 0) workers.push(repeat(addSmallRendition, MINUTE_MS));
  return async () => {
    stopping.abort();
    await Promise.all(workers);
  };
}
