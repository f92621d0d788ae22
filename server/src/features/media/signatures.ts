import { createHmac } from 'node:crypto';

import { HOUR_MS } from '@bogosa/contract';

import type { Context } from '../../platform/context';
import { isSameSignature } from '../../platform/digest';

/** An address stays the same for one period, so that players can cache it, and lasts up to two. */
const PERIOD_MS = 12 * HOUR_MS;

function sign(ctx: Context, subjectId: string, viewerId: string, expiresAtMs: number): string {
  const seal = createHmac('sha256', ctx.secrets.keyFor('media address'))
    .update(`${subjectId} ${viewerId} ${expiresAtMs}`)
    .digest('base64url');
  return `${viewerId}.${expiresAtMs}.${seal}`;
}

/** The query that names who is asking for a clip or a video. It grants nothing by itself. */
export function signedQueryFor(ctx: Context, subjectId: string, viewerId: string): string {
  const expiresAtMs = (Math.floor(ctx.clock.now().getTime() / PERIOD_MS) + 2) * PERIOD_MS;
  return `?signature=${sign(ctx, subjectId, viewerId, expiresAtMs)}`;
}

/** Null for a signature that is absent, forged, expired or made for something else. */
export function signedViewer(ctx: Context, subjectId: string, signature = ''): string | null {
  const [viewerId = '', expiry] = signature.split('.');
  const expiresAtMs = Number(expiry);
  if (!(expiresAtMs > ctx.clock.now().getTime())) return null;
  return isSameSignature(signature, sign(ctx, subjectId, viewerId, expiresAtMs)) ? viewerId : null;
}
