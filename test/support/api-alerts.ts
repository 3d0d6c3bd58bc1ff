import { BERLIN, homeIn } from '@catkin/dev/server/sample-records';
import { pushChanges } from './api-records';

export const MADRID = { id: 'madrid-es', name: 'Madrid', country: 'Spain', lat: 40.4, lon: -3.7 };

/** A feed's air that has these values all through one date of Central European Summer Time. */
export const onDate = (date, values) => (at) =>
  at >= Date.parse(`${date}T00:00+02:00`) && at <= Date.parse(`${date}T23:00+02:00`) ? values : {};

export async function signUpResident(api, home = BERLIN, settings = []) {
  const user = await api.signUp();
  await pushChanges(user, [...homeIn(home), ...settings]);
  return user;
}

/** Read from the table, since asking the API would decide them afresh. */
export function storedAlerts({ sql }, { user }) {
  return sql(
    'select date::text, type, band, cause, place_name as place from alerts where user_id = $1 order by 1, 2',
    [user.id],
  );
}
