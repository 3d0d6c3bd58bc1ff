import { eligibilityRuleSchema } from '@catkin/core/api/requests';
import { DEFAULT_ELIGIBILITY_RULE, type EligibilityRule } from '@catkin/core/report/eligibility';
import { eq } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { remoteConfig } from '../db/schema';
import { readInput } from '../input';

const KEY = 'eligibility';

export async function readEligibilityRule(db: Queries): Promise<EligibilityRule> {
  const [row] = await db.select().from(remoteConfig).where(eq(remoteConfig.key, KEY));
  return (row?.value as EligibilityRule | undefined) ?? DEFAULT_ELIGIBILITY_RULE;
}

export async function storeConfig(db: Queries, key: string, value: unknown): Promise<void> {
  await db
    .insert(remoteConfig)
    .values({ key, value })
    .onConflictDoUpdate({ target: remoteConfig.key, set: { value } });
}

export async function changeEligibilityRule(db: Queries, changes: object): Promise<EligibilityRule> {
  const rule = readInput(eligibilityRuleSchema, { ...(await readEligibilityRule(db)), ...changes });
  // Only looking must not pin today's default.
  if (Object.keys(changes).length > 0) await storeConfig(db, KEY, rule);
  return rule;
}
