import { randomUUID } from 'node:crypto';
import { METRO_AREAS } from '@catkin/api/services/city-list';
import { zoneAt } from '@catkin/api/services/zones';
import { momentAt } from '@catkin/core/time/local-time';
import {
  BERLIN,
  homeIn,
  sampleLog,
  sampleProfile,
  sampleUser,
  upload,
  withSnapshots,
} from '@catkin/dev/server/sample-records';

export const cityNamed = (name) => METRO_AREAS.find((city) => city.name === name);

/**
 * Puts an account straight onto the server. A person is a name or `{name, hasAsthma}`. A log is
 * `{at, who?, symptoms?, note?, place?}`, where `at` is an ISO instant and `symptoms` is like `{cough: 3}`.
 */
export async function seedAccount(
  services,
  { people = ['Mia'], home = BERLIN, logs = [], paidDays = 0 } = {},
) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const userId = await sampleUser(services, email);
  const profiles = people.map((person, rank) =>
    sampleProfile(userId, person.name ?? person, { hasAsthma: person.hasAsthma, rank }),
  );
  const profileIds = Object.fromEntries(profiles.map(({ data }) => [data.name, data.id]));
  const made = logs.map(({ at, who, symptoms = { sneezing: 2 }, note, place = home }) => {
    const moment = momentAt(Date.parse(at), zoneAt(place).offsetAt(Date.parse(at)));
    const picked = Object.entries(symptoms).map(([type, severity]) => ({ type, severity }));
    return sampleLog(profileIds[who] ?? profiles[0].id, moment, picked, { note, place });
  });
  await upload(services, userId, [...homeIn(home), ...profiles, ...(await withSnapshots(services, made))]);
  if (paidDays) await services.entitlements.grant(userId, paidDays);
  return { email, userId, profileIds, logs: made };
}

/** The live records of one kind that the server holds, for one user or all. */
export async function serverRecords({ sql }, kind, userId = null) {
  const rows = await sql(
    'select state from records where kind = $1 and user_id = coalesce($2, user_id) order by position',
    [kind, userId],
  );
  return rows.flatMap(({ state }) => state.data ?? []);
}
