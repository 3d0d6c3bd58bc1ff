import { randomUUID } from 'node:crypto';
import { buildApi } from '@catkin/api/app';
import { blankSnapshot } from '@catkin/core/diary/snapshot';
import { putRecord } from '@catkin/core/sync/merge';
import { LOCAL_STORE, LocalStore } from '@catkin/dev/server/local-store';
import { BERLIN, homeIn, sampleProfile } from '@catkin/dev/server/sample-records';
import { alertSetting, deleted, newLog, stateOf } from './api-records';
import { startTestApi, testClock } from './test-api';

function routesOf({ stack = [] }) {
  return stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((verb) => `${verb.toUpperCase()} ${route.path}`)
      : routesOf(handle),
  );
}

/** Read from the app itself, so that a new route is tested from the day that it is added. */
export const ROUTES = routesOf(buildApi({}, { proxyHops: 0, webOrigins: [] }).router);
export const OPEN_ROUTES = ['GET /health', 'POST /auth/signup', 'POST /auth/code', 'POST /auth/login'];
export const ENDS_SESSION = ['POST /auth/logout', 'DELETE /me'];

export const PRIVATE_NOTE = 'Wheezy after the night shift';
const POSITION = { lat: 52.5163, lon: 13.3777 };

function recordOfEachKind(userId) {
  const log = newLog({ note: PRIVATE_NOTE });
  const { profileId, localDate, place, loggedAt } = log.data;
  const changes = [
    ...homeIn(BERLIN),
    sampleProfile(userId, 'Mia'),
    alertSetting('pollen', { threshold: 2 }),
    putRecord('snapshot', blankSnapshot(randomUUID(), place, loggedAt)),
    putRecord('clearDay', { id: randomUUID(), profileId, localDate, place }),
    putRecord('units', { id: 'units', units: 'imperial' }),
    putRecord('reminder', { id: 'reminder', enabled: true, time: '20:00', timezone: 'Europe/Berlin' }),
  ];
  return [log, deleted(newLog(), 2e6), ...changes.map(stateOf)];
}

/** A well-formed query or body for every route. */
export function soundInputs({ email, user }) {
  const point = { ...POSITION, at: '2027-05-11T08:30:00Z' };
  return {
    'GET /health': {},
    'POST /auth/signup': { body: { email } },
    'POST /auth/code': { body: { email } },
    'POST /auth/login': { body: { email, code: '123456' } },
    'POST /auth/logout': {},
    'DELETE /me': {},
    'GET /config': {},
    'POST /feedback': { body: { id: randomUUID(), category: 'idea', text: PRIVATE_NOTE } },
    'PUT /sync': { body: { records: recordOfEachKind(user.id) } },
    'GET /sync': { query: { cursor: 0 } },
    'GET /environment': { query: point },
    'POST /environment/batch': { body: { points: [point] } },
    'GET /forecast': { query: POSITION },
    'GET /history': { query: POSITION },
    'GET /cities': {},
    'GET /alerts': {},
    'GET /advice': {},
    'GET /entitlement': {},
    'POST /entitlement/verify': { body: new LocalStore(testClock().now).purchase().receipt },
  };
}

export function callRoute(http, route, { query = {}, body } = {}) {
  const [verb, path] = route.split(' ');
  const request = http[verb.toLowerCase()](path).query(query);
  return body === undefined ? request : request.type('json').send(body);
}

export function startApiWithStore(options) {
  return startTestApi({ verifiers: new Map([[LOCAL_STORE, new LocalStore(testClock().now)]]), ...options });
}

/** An account that has called every route that leaves it signed in, so that it has rows wherever one can. */
export async function signUpBusyUser(api) {
  const user = await api.signUp();
  const inputs = soundInputs(user);
  for (const route of ROUTES.filter((each) => !ENDS_SESSION.includes(each))) {
    await callRoute(user.http, route, inputs[route]);
  }
  return { ...user, inputs };
}
