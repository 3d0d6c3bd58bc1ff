import { randomInt } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Queries } from '../db/connection';
import { remoteConfig } from '../db/schema';
import { storeConfig } from './remote-config';

const KEY = 'syncEraStart';
const POSITIONS_PER_ERA = 2 ** 32;
/** As many as keep every cursor a safe integer. */
const ERA_COUNT = 2 ** 21;

/** What is added to a record's position to make the cursor that phones hold. */
export const eraStart = sql`coalesce((select value from ${remoteConfig} where key = ${KEY}), '0')`.mapWith(
  Number,
);

/**
 * Voids every cursor, so that each phone uploads all that it holds. A restored server hands out old positions again:
 * once one phone has filled them, another's cursor would otherwise look sound, and skip what they now hold.
 */
export async function startSyncEra(db: Queries): Promise<void> {
  // Random, since a count would be restored along with the backup.
  await storeConfig(db, KEY, randomInt(1, ERA_COUNT) * POSITIONS_PER_ERA);
}
