import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';

import type { Clock } from './clock';
import type { Secrets } from './secrets';

/** Each audience has its own key, so a member's token opens nothing of an operator's. */
type Audience = 'member' | 'operator';

export interface Claims {
  subject: string;
  expiresAt: Date;
}

export interface Tokens {
  issue(audience: Audience, subject: string, lifetimeMs: number): string;
  /** Null for a token that is forged, expired or meant for another audience. */
  read(audience: Audience, token: string): Claims | null;
}

export function createTokens(secrets: Secrets, clock: Clock): Tokens {
  const nowSeconds = (): number => Math.floor(clock.now().getTime() / 1000);
  // A client sends the same token with every request, and its signature need be checked only once.
  const verified = new LRUCache<string, Claims>({ max: 20_000 });

  function verify(audience: Audience, token: string): Claims | null {
    try {
      const { sub, exp } = jwt.verify(token, secrets.keyFor(`${audience} token`), {
        algorithms: ['HS256'],
        clockTimestamp: nowSeconds(),
      }) as { sub: string; exp: number };
      return { subject: sub, expiresAt: new Date(exp * 1000) };
    } catch {
      return null;
    }
  }

  return {
    issue: (audience, subject, lifetimeMs) =>
      jwt.sign({ iat: nowSeconds() }, secrets.keyFor(`${audience} token`), {
        subject,
        expiresIn: Math.ceil(lifetimeMs / 1000),
      }),
    read(audience, token) {
      const key = `${audience} ${token}`;
      const claims = verified.get(key) ?? verify(audience, token);
      if (!claims || claims.expiresAt <= clock.now()) return null;
      verified.set(key, claims);
      return claims;
    },
  };
}
