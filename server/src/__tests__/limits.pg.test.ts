import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { peakMegabytes } from '../../testing/memory';
import { paths } from '../platform/paths';
import { ADDRESS_TRIALS } from './limits/addresses';
import { FIELD_TRIALS } from './limits/fields';
import { MEDIA_TRIALS } from './limits/media';
import { ORDER_TRIALS } from './limits/orders';
import { PAYMENT_TRIALS } from './limits/payments';
import { RATE_TRIALS } from './limits/rates';
import { closeRig, server } from './limits/rig';

afterAll(closeRig);

/** Keyed by a row's "What". Each is given the figures of its "Limit", so the page is what is tried. */
const TRIALS = {
  ...FIELD_TRIALS,
  ...ADDRESS_TRIALS,
  ...RATE_TRIALS,
  ...MEDIA_TRIALS,
  ...ORDER_TRIALS,
  ...PAYMENT_TRIALS,
};

const CAP_MB = 384;
const CAP_WHILE_DECODING_MB = 640;
const DECODES = /^(A clip|A photo|Caption)\b/;

const rows = (await readFile(path.join(paths.root, 'docs', 'limits.md'), 'utf8'))
  .split('\n')
  .filter((line) => line.startsWith('|'))
  .slice(2)
  .map((line) => line.split('|').map((cell) => cell.trim()))
  .map(([, , what, limit]) => [what, limit]);

test('the table has a trial for each row, and a row for each trial', () => {
  expect(rows.map(([what]) => what).sort()).toEqual(Object.keys(TRIALS).sort());
});

test.each(rows)('%s: %s', async (what, limit) => {
  const figures = limit.match(/\d+(,\d{3})*/g).map((figure) => Number(figure.replaceAll(',', '')));
  const peak = await peakMegabytes(server.pid, () => TRIALS[what](...figures));
  expect(peak).toBeLessThan(DECODES.test(what) ? CAP_WHILE_DECODING_MB : CAP_MB);
});
