import { once } from 'node:events';

import {
  CANNOT_DRAFT_SUBTITLES,
  type Edit,
  type Language,
  limits,
  type Subtitle,
} from '@bogosa/contract';
import pLimit from 'p-limit';

import type { Context } from '../../../platform/context';
import { describeError } from '../../../platform/log';
import { loadPlugin } from '../../../platform/plugins';
import { Refusal } from '../../../platform/refusal';
import type { Settings } from '../../../platform/settings';
import { isStoreDown } from '../../../platform/store';
import { withScratchFolder } from '../../media';
import { checkEdit, fetchClips } from '../edits';
import { extractSpeech } from '../render/encode';
import { toLines } from './lines';
import { pocketsphinx } from './pocketsphinx';
import type { Transcriber } from './transcriber';
import { whisperCpp } from './whisper';

export interface DraftRequest {
  creatorId: string;
  edit: Edit;
  language: Language;
  /** Aborts when the creator stops waiting. */
  signal: AbortSignal;
}

const oneAtATime = pLimit(1);

export async function openTranscriber({ transcriber, whisper }: Settings): Promise<Transcriber> {
  if (transcriber) return loadPlugin<Transcriber>('TRANSCRIBER', transcriber, ['transcribe']);
  return whisper ? whisperCpp(whisper.program, whisper.model) : pocketsphinx;
}

function cannotDraft(): Refusal {
  return new Refusal(409, 'cannot_draft', CANNOT_DRAFT_SUBTITLES);
}

export async function draftSubtitles(
  ctx: Context,
  transcriber: Transcriber,
  { creatorId, edit, language, signal: abandoned }: DraftRequest,
): Promise<Subtitle[]> {
  const { clips, look } = await checkEdit(ctx, ctx.db, creatorId, { ...edit, subtitles: [] });
  // Given silence, some engines invent speech.
  if (clips.every((clip) => clip.facts.soundStreams.length === 0)) throw cannotDraft();

  const timeLimit = AbortSignal.timeout(limits.video.subtitleDraftMs);
  const signal = AbortSignal.any([abandoned, timeLimit]);
  const calledOff = once(signal, 'abort').then(() => []);
  const listen = async (cwd: string): Promise<Subtitle[]> => {
    const fetched = await fetchClips(ctx, clips, cwd);
    const wavFile = await extractSpeech(ctx.settings, fetched, { cwd, signal });
    // An owner's engine that ignores the signal must not hold up every draft after it.
    const heard = transcriber.transcribe({ wavFile, language, signal });
    return toLines(await Promise.race([heard, calledOff]), look.speed);
  };
  const lines = await oneAtATime(() => withScratchFolder(ctx.settings, listen)).catch(
    (error: unknown) => {
      if (isStoreDown(error)) throw error;
      ctx.log.info('No subtitles drafted', {
        timedOut: timeLimit.aborted,
        error: describeError(error),
      });
      return [];
    },
  );
  if (lines.length === 0) throw cannotDraft();
  return lines;
}
