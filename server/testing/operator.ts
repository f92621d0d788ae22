import { randomUUID } from 'node:crypto';

import { api } from '@bogosa/contract';
import jwt from 'jsonwebtoken';

import { addOperator } from '../src/features/operators';
import { type Client, createClient } from '../src/platform/http/client';
import type { Shop } from './shop';

export interface TestOperator extends Client {
  name: string;
  password: string;
  /** Good for twelve hours of the test clock. */
  token: string;
  /** For minting a token that outlasts the clock's jumps. */
  sessionId: string;
}

/** Makes an operator as the command does, and signs them in. */
export async function createOperator(
  shop: Pick<Shop, 'url' | 'context' | 'nobody'>,
): Promise<TestOperator> {
  const body = { name: `operator-${randomUUID().slice(0, 8)}`, password: randomUUID() };
  await addOperator(shop.context, body.name, body.password);
  const { token } = await shop.nobody.call(api.signInOperator, { body });
  return {
    ...createClient(
      () => shop.url,
      () => token,
    ),
    ...body,
    token,
    sessionId: String(jwt.decode(token)?.sub),
  };
}
