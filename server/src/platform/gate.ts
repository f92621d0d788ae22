import type { Access } from '@bogosa/contract';
import { NIL } from 'uuid';

import { notSignedIn, Refusal } from './refusal';
import type { Claims, Tokens } from './tokens';

export type MemberAccess = Exclude<Access, 'public' | 'visitor' | 'operator'>;

/** The `memberId` of someone who is not signed in. No row has it, so every rule about a viewer holds. */
export const VISITOR = NIL;

/** Whether a member may act at that level; null once their account is gone. */
export type AccessCheck = (memberId: string, access: MemberAccess) => Promise<boolean | null>;

/** The operator whose session this is, while it lasts. */
export type SessionCheck = (sessionId: string) => Promise<string | undefined>;

/** Lets a token in at a level of access, for requests and sockets alike, or refuses it. */
export type Gate = (token: unknown, access: MemberAccess | 'operator') => Promise<Claims>;

const ROLE_NEEDED = {
  creator: { en: 'Turn on creator mode first', ko: '먼저 크리에이터 모드를 켜 주세요' },
  seller: { en: 'Set up your shop first', ko: '먼저 상점을 열어 주세요' },
  payee: {
    en: 'Turn on creator mode or set up your shop first',
    ko: '먼저 크리에이터 모드를 켜거나 상점을 열어 주세요',
  },
};

export function createGate(tokens: Tokens, hasAccess: AccessCheck, operatorOf: SessionCheck): Gate {
  return async (token, access) => {
    const audience = access === 'operator' ? 'operator' : 'member';
    const claims = typeof token === 'string' ? tokens.read(audience, token) : null;
    if (!claims) throw notSignedIn();
    if (access === 'operator') {
      const operatorId = await operatorOf(claims.subject);
      if (!operatorId) throw notSignedIn();
      return { ...claims, subject: operatorId };
    }

    const isAllowed = await hasAccess(claims.subject, access);
    if (isAllowed) return claims;
    if (isAllowed === null || access === 'member') throw notSignedIn();
    throw new Refusal(403, `not_${access}`, ROLE_NEEDED[access]);
  };
}
