import { type Edit, limits, type Localized, MINUTE_MS } from '@bogosa/contract';

import { refusalOf } from '../../../platform/refusal';
import { isProgramFailure } from '../../media';
import { clipIdsOf } from '../edits';

const LIMIT_MINUTES = limits.video.renderMs / MINUTE_MS;
const CANNOT_DECODE = /Invalid data found|moov atom not found|Error while decoding/;

export const TOO_SLOW: Localized = {
  en: `Processing took more than ${LIMIT_MINUTES} minutes. Try shorter or smaller clips`,
  ko: `처리하는 데 ${LIMIT_MINUTES}분이 넘게 걸렸어요. 더 짧거나 작은 클립으로 시도해 주세요`,
};

export const INTERRUPTED: Localized = {
  en: 'Processing was interrupted several times. Try again',
  ko: '처리가 여러 번 중단됐어요. 다시 시도해 주세요',
};

const SERVER_FAULT: Localized = {
  en: 'Processing failed on our side. Try again in a while',
  ko: '서버 문제로 처리하지 못했어요. 잠시 후 다시 시도해 주세요',
};

/** What the creator is told. A clip is blamed only when ffmpeg says that it cannot be read. */
export function failureOf(error: unknown, edit: Edit): Localized {
  const refusal = refusalOf(error);
  if (refusal) return refusal.text;
  if (!isProgramFailure(error) || !CANNOT_DECODE.test(error.stderr)) return SERVER_FAULT;
  const number = clipIdsOf(edit).findIndex((id) => error.stderr.includes(id)) + 1;
  return {
    en: `${number ? `Clip ${number}` : 'A clip'} couldn't be read; it may be damaged. Try again, or replace it`,
    ko: `${number ? `${number}번 ` : ''}클립을 읽지 못했어요. 손상된 파일일 수 있으니 다시 시도하거나 클립을 바꿔 주세요`,
  };
}
