import type { api, BodyOf, Marketplace, Policies } from '@bogosa/contract';
import { desc, max } from 'drizzle-orm';

import { type Db, lockByName, type Tx } from '../../platform/db';
import { Refusal } from '../../platform/refusal';
import { marketplace, policyVersions } from './tables';

export async function currentPolicyVersion(db: Db): Promise<number | null> {
  const [newest] = await db.select({ version: max(policyVersions.version) }).from(policyVersions);
  return newest?.version ?? null;
}

export async function readPolicies(db: Db): Promise<Policies> {
  const { version, terms, privacy } = policyVersions;
  const [newest] = await db
    .select({ version, terms, privacy })
    .from(policyVersions)
    .orderBy(desc(version))
    .limit(1);
  return newest ?? { version: null, terms: '', privacy: '' };
}

export async function publishPolicies(
  tx: Tx,
  changes: BodyOf<typeof api.publishPolicies>,
  now: Date,
): Promise<Policies> {
  await lockByName(tx, 'policies');
  const before = await readPolicies(tx);
  const { terms = before.terms, privacy = before.privacy } = changes;
  if (!terms || !privacy) {
    throw new Refusal(400, 'policy_missing', {
      en: 'Publish the terms and the privacy policy together the first time',
      ko: '처음에는 이용약관과 개인정보 처리방침을 함께 게시해 주세요',
    });
  }
  if (terms === before.terms && privacy === before.privacy) return before;
  const published = { version: (before.version ?? 0) + 1, terms, privacy };
  await tx.insert(policyVersions).values({ ...published, publishedAt: now });
  return published;
}

export async function readMarketplace(db: Db): Promise<Marketplace> {
  const [row] = await db.select().from(marketplace);
  return {
    supportContact: row?.supportContact ?? null,
    business: row?.business ?? null,
    policyVersion: await currentPolicyVersion(db),
  };
}

export async function editMarketplace(
  tx: Tx,
  changes: BodyOf<typeof api.editMarketplace>,
): Promise<Marketplace> {
  const row = { ...changes, id: true };
  await tx.insert(marketplace).values(row).onConflictDoUpdate({ target: marketplace.id, set: row });
  return readMarketplace(tx);
}
