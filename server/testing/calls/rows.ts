import type { api } from '@bogosa/contract';

import type { RawInput } from '../../src/platform/http/client';
import type { Outcomes } from '../outcomes';
import type { World } from '../world';

export type CallName = keyof typeof api;
export type Prepare = (world: World) => RawInput | undefined | Promise<RawInput | undefined>;

export type Row = [expected: Outcomes, prepare?: Prepare];
export type Rows = Partial<Record<CallName, Row>>;

type Thing = { id: string } | undefined;

export async function at(thing: Thing | Promise<Thing>, more?: RawInput): Promise<RawInput> {
  return { params: { id: String((await thing)?.id) }, ...more };
}
export const withQuery = (query: object) => () => ({ query });
export const withBody = (body: object) => () => ({ body });
