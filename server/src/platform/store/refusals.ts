import { SECOND_MS } from '@bogosa/contract';

import { Refusal } from '../refusal';

const CODE = 'store_unavailable';

export function storeIsDown(): Refusal {
  const text = {
    en: "The server can't reach its videos and photos right now. Try again in a moment",
    ko: '서버가 지금 영상과 사진 저장소에 연결하지 못했어요. 잠시 후 다시 시도해 주세요',
  };
  return new Refusal(503, CODE, text, { retryAfterMs: 5 * SECOND_MS });
}

export function isStoreDown(error: unknown): boolean {
  return error instanceof Refusal && error.code === CODE;
}
