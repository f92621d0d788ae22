import { finishedMs, limits, type Localized, MINUTE_MS, SECOND_MS } from '@bogosa/contract';

import type { Context } from '../../../platform/context';
import { describeError } from '../../../platform/log';
import { Refusal } from '../../../platform/refusal';
import { withScratchFolder } from '../../media';
import { planClips } from '../edits';
import { deleteVideoFiles, keepVideoFiles } from '../files';
import { encodeVideo, extractCover } from './encode';
import {
  type Attempt,
  beginAttempt,
  endAttempt,
  giveBack,
  type Outcome,
  RENDER_QUEUE,
  type RenderJob,
  renewLease,
} from './queue';

const HEARTBEAT_MS = 3 * SECOND_MS;
/** An edit that takes the server down with it must not do so for ever. */
const MAX_ATTEMPTS = 5;
/** A cover asked for at the very end would find no frame. */
const LAST_FRAME_MS = 100;
const LIMIT_MINUTES = limits.video.renderMs / MINUTE_MS;

const FAILURES = {
  tooSlow: {
    en: `Processing took more than ${LIMIT_MINUTES} minutes. Try shorter or smaller clips`,
    ko: `처리하는 데 ${LIMIT_MINUTES}분이 넘게 걸렸어요. 더 짧거나 작은 클립으로 시도해 주세요`,
  },
  interrupted: {
    en: 'Processing was interrupted several times. Try again',
    ko: '처리가 여러 번 중단됐어요. 다시 시도해 주세요',
  },
  unreadable: {
    en: "A clip couldn't be converted; it may be damaged. Try again, or replace the clip",
    ko: '클립을 변환하지 못했어요. 손상된 파일일 수 있으니 다시 시도하거나 클립을 바꿔 주세요',
  },
} satisfies Record<string, Localized>;

/** Leaves the video and its cover in the store, under the attempt's id. */
async function renderFiles(ctx: Context, attempt: Attempt, signal: AbortSignal): Promise<void> {
  const { settings } = ctx;
  const { edit, look } = attempt;
  const clips = await planClips(ctx, ctx.db, attempt.creatorId, edit);
  const coverMs = Math.min(attempt.coverMs, finishedMs(clips, look.speed) - LAST_FRAME_MS);
  await withScratchFolder(settings, async (cwd) => {
    const plan = { clips, look, subtitles: edit.subtitles ?? [] };
    const video = await encodeVideo(settings, plan, { cwd, signal });
    const cover = await extractCover(settings, video, coverMs, { cwd, signal });
    await keepVideoFiles(ctx, attempt.attemptId, { video, cover });
  });
}

/** Undefined if the render was called off, which is no fault of the video's. */
async function tryRender(
  ctx: Context,
  attempt: Attempt,
  stopping: AbortSignal,
): Promise<Outcome | undefined> {
  if (attempt.attempts > MAX_ATTEMPTS) return { failure: FAILURES.interrupted };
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
    ctx.log.warn('Render failed', { videoId: attempt.videoId, error: describeError(error) });
    if (error instanceof Refusal) return { failure: error.text };
    return { failure: timeLimit.signal.aborted ? FAILURES.tooSlow : FAILURES.unreadable };
  } finally {
    clearInterval(heartbeat);
  }
}

async function work(ctx: Context, videoId: string, stopping: AbortSignal): Promise<void> {
  const attempt = await beginAttempt(ctx, videoId);
  if (!attempt) return;
  const outcome = await tryRender(ctx, attempt, stopping);
  if (!outcome) return giveBack(ctx, attempt);
  if (!(await endAttempt(ctx, attempt, outcome))) await deleteVideoFiles(ctx, attempt.attemptId);
}

/** Gives a function that stops the workers, and hands their renders back to the queue. */
export async function startRenderWorkers(ctx: Context): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const underway = new Set<Promise<void>>();
  const takeJobs = async (jobs: { data: RenderJob }[]): Promise<void> => {
    for (const { data } of jobs) {
      const working = work(ctx, data.videoId, stopping.signal).catch((error: unknown) => {
        ctx.log.error('Render worker failed', { ...data, error: describeError(error) });
      });
      underway.add(working);
      await working;
      underway.delete(working);
    }
  };
  for (let started = 0; started < ctx.settings.renderWorkers; started++) {
    await ctx.jobs.work(RENDER_QUEUE, { pollingIntervalSeconds: 0.5 }, takeJobs);
  }
  return async () => {
    await ctx.jobs.offWork(RENDER_QUEUE);
    stopping.abort();
    await Promise.all(underway);
  };
}
