import { api } from '@bogosa/contract';
import { expect } from 'vitest';

import { ADDRESS } from '../../../testing';
import { characters, tryBounds } from './fields';
import { newMember, tally } from './rig';

export const ADDRESS_TRIALS = {
  async 'Saved addresses; a note for the courier'(addresses, note) {
    await tryBounds('addAddress', { 'address.note': characters(note) });
    const member = await newMember();
    const add = (flat) =>
      member.send(api.addAddress, { body: { address: { ...ADDRESS, line2: `${flat}호` } } });
    expect(await tally(addresses + 1, add)).toEqual({ 200: addresses, 409: 1 });
  },
};
