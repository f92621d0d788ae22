import { randomUUID } from 'node:crypto';

import { api, type VideoEvent } from '@bogosa/contract';

import type { Client } from '../src/platform/http/client';

export function sendEvents(member: Client, ...events: Omit<VideoEvent, 'id'>[]): Promise<void> {
  return member.call(api.sendEvents, {
    body: { events: events.map((event) => ({ id: randomUUID(), ...event })) },
  });
}

/** Taps a product's chip in a video, now or `ageMs` ago. */
export function tap(
  member: Client,
  videoId: string,
  productId: string,
  ageMs?: number,
): Promise<void> {
  return sendEvents(member, { type: 'product_click', videoId, productId, ageMs });
}
