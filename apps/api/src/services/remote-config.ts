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

export async function changeEligibilityRule(db: Queries, changes: object): Promise<EligibilityRule> {
  const value = readInput(eligibilityRuleSchema, { ...(await readEligibilityRule(db)), ...changes });
  await db
    .insert(remoteConfig)
    .values({ key: KEY, value })
    .onConflictDoUpdate({ target: remoteConfig.key, set: { value } });
  return value;
}
