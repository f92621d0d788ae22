import { LAUNCH_STEPS, type LaunchStep } from '@bogosa/contract';
import { and, isNotNull, isNull } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import { LOCAL } from '../../platform/settings';
import { users } from '../accounts';
import { listRefusedWords, readMarketplace } from '../policies';

const isOwnersModule = (setting: string | undefined): boolean =>
  ![undefined, LOCAL].includes(setting);

export async function missingForLaunch({ db, settings }: Context): Promise<LaunchStep[]> {
  const { policyVersion, supportContact, business } = await readMarketplace(db);
  const isUnidentifiedSeller = and(isNotNull(users.shopName), isNull(users.business));
  const isDone: Record<LaunchStep, boolean> = {
    policies: policyVersion !== null,
    support: supportContact !== null,
    business: business !== null,
    words: (await listRefusedWords(db)).items.length > 0,
    payments: isOwnersModule(settings.paymentProvider),
    codes:
      isOwnersModule(settings.codeSender) || (!!settings.smtp && settings.codeSender !== LOCAL),
    address: settings.publicUrl?.startsWith('https:') ?? false,
    production: settings.isProduction,
    sellers: (await db.$count(users, isUnidentifiedSeller)) === 0,
  };
  return LAUNCH_STEPS.filter((step) => !isDone[step]);
}
