import { eq } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { dropUserJobs } from '../db/job-queue';
import { accounts, signInCodes } from '../db/schema';
import type { Throttle } from './rate-limits';

/** Removes a user. Their rows follow by cascade; what is keyed by their address or a hash goes by hand. */
export async function eraseAccount(db: Queries, throttle: Throttle, userId: string): Promise<void> {
  const addresses = await db.transaction(async (tx) => {
    const erased = await tx.delete(accounts).where(eq(accounts.id, userId)).returning();
    for (const { authSubject } of erased)
      await tx.delete(signInCodes).where(eq(signInCodes.email, authSubject));
    await dropUserJobs(tx, userId);
    return erased.map(({ authSubject }) => authSubject);
  });
  for (const subject of [userId, ...addresses]) await throttle.forget(subject);
}
