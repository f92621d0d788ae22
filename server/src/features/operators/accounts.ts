import { codePoints, limits, tidyText } from '@bogosa/contract';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db';
import { newId } from '../../platform/ids';
import { StartupError } from '../../platform/startup-error';
import { hashPassword } from './passwords';
import { endSessionsOf } from './sessions';
import { operators } from './tables';

const { name: nameMax, passwordMin, passwordMax } = limits.operator;
const NAME = new RegExp(`^[\\p{L}\\p{N}._@-]{1,${nameMax}}$`, 'u');

const isActive = isNotNull(operators.passwordHash);

function storedName(typed: string): string {
  const name = tidyText(typed).toLowerCase();
  if (NAME.test(name)) return name;
  throw new StartupError(`An operator's name has 1 to ${nameMax} letters, digits or . _ @ -.`);
}

async function storedPassword(typed: string): Promise<string> {
  const length = codePoints(tidyText(typed));
  if (length >= passwordMin && length <= passwordMax) return hashPassword(typed);
  throw new StartupError(`A password has ${passwordMin} to ${passwordMax} characters.`);
}

/** Makes an operator, or brings back one who was removed. */
export async function addOperator(ctx: Context, name: string, password: string): Promise<void> {
  const passwordHash = await storedPassword(password);
  const added = await ctx.db
    .insert(operators)
    .values({ id: newId(), name: storedName(name), passwordHash, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({
      target: operators.name,
      set: { passwordHash },
      setWhere: isNull(operators.passwordHash),
    })
    .returning({ id: operators.id });
  if (added.length === 0) throw new StartupError(`There is already an operator named ${name}.`);
}

async function replaceHash(ctx: Context, name: string, passwordHash: string | null): Promise<void> {
  await ctx.transaction(async (tx) => {
    const [operator] = await tx
      .update(operators)
      .set({ passwordHash })
      .where(and(eq(operators.name, storedName(name)), isActive))
      .returning({ id: operators.id });
    if (!operator) throw new StartupError(`There is no operator named ${name}.`);
    await endSessionsOf(tx, operator.id);
  });
}

export async function resetPassword(ctx: Context, name: string, password: string): Promise<void> {
  await replaceHash(ctx, name, await storedPassword(password));
}

export function removeOperator(ctx: Context, name: string): Promise<void> {
  return replaceHash(ctx, name, null);
}

export async function listOperatorNames(db: Db): Promise<string[]> {
  const rows = await db.select().from(operators).where(isActive).orderBy(operators.name);
  return rows.map((row) => row.name);
}
