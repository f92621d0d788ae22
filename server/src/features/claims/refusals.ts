import { Refusal } from '../../platform/refusal';

export function reasonNeeded(): Refusal {
  const text = { en: 'Say why you are cancelling', ko: '취소 사유를 골라 주세요' };
  return new Refusal(400, 'invalid_input', text, { field: 'reason' });
}
