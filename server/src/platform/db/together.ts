import { followsFailure } from './errors';

let failures = 0;

/** How many steps have failed in this process. It rises at once, while their neighbours still run. */
export const failuresSoFar = (): number => failures;

/**
 * Waits for statements of one transaction that were sent without waiting for one another. They run
 * in the order sent, and share one round trip. Unlike `Promise.all` it waits for all of them even
 * if one fails, so that none is still running when the transaction ends.
 */
export async function together<const Steps extends readonly unknown[]>(
  ...steps: Steps
): Promise<{ -readonly [Place in keyof Steps]: Awaited<Steps[Place]> }> {
  try {
    return await Promise.all(steps);
  } catch (first) {
    failures += 1;
    const cause = (await Promise.allSettled(steps))
      .filter((step) => step.status === 'rejected')
      .find((failure) => !followsFailure(failure.reason));
    throw cause ? cause.reason : first;
  }
}
