import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { assert, asyncProperty, constantFrom, json, oneof, string } from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  callRoute,
  ENDS_SESSION,
  ROUTES,
  signUpBusyUser,
  soundInputs,
  startApiWithStore,
} from '../support/api-routes';

const INPUTS = soundInputs({ email: 'mia@example.com', user: { id: randomUUID() } });
const routesWith = (part) => ROUTES.filter((route) => INPUTS[route][part]);

const ODD_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '${path}', 'constructor', '__proto__', 'x'.repeat(5000)],
  ...['NaN', 'Infinity', '1e999', '-0', '0x34', '5 2', '52,5', '9007199254740993', '90', '-180', '٥٢'],
  ...['2027-02-30T00:00Z', '2027-05-10T24:00Z', '2027-05-10T23:59:60Z', '2027-05-10T10:00+99:99'],
  ...['0000-01-01T00:00+23:59', '9999-12-31T23:59-23:59', '+275760-09-13T00:00:00Z', '2027-05-10T10:00'],
];
const RESERVED_KEYS = ['__proto__', 'constructor', 'toString', 'valueOf', 'hasOwnProperty', '__isYupRef'];
/** As JSON text, which can say what no JavaScript value turns into. */
const ODD_JSON = [
  ...ODD_TEXTS.map((text) => JSON.stringify(text)),
  ...RESERVED_KEYS.map((key) => `{"${key}":{"admin":true}}`),
  ...[
    'null',
    'true',
    '[]',
    '{}',
    '[null]',
    '[[1]]',
    '[{"toString":1}]',
    '-1',
    '0.5',
    '1e308',
    '1e999',
    '-1e999',
  ],
];

let api, user;
beforeAll(async () => {
  api = await startApiWithStore();
  user = await signUpBusyUser(api);
});
afterAll(() => api.stop());

async function send(route, input, headers = {}) {
  const request = callRoute(user.http, route, input).set(headers);
  const reply = await request.serialize((bytes) => bytes);
  return reply.status === 429 ? api.sql('delete from rate_limits').then(() => send(route, input)) : reply;
}

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [[]];
  return [[], ...Object.keys(value).flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))];
}

function jsonWith(body, path, replacement) {
  const root = { body: JSON.parse(JSON.stringify(body)) };
  const steps = ['body', ...path];
  steps.slice(0, -1).reduce((inner, key) => inner[key], root)[steps.at(-1)] = 'HERE';
  return JSON.stringify(root.body).replace('"HERE"', () => replacement);
}

/** An odd value may be valid. If not, the refusal names the field that holds it. */
function expectTakenOrRefusedAt({ status, body }, field = '') {
  expect(status).toBeLessThan(500);
  if (status === 400) expect(body.error.field).toMatch(new RegExp(`^(?=.)${field}`));
  if (status >= 400) expect(body.error.code).toMatch(/^[a-z_]+$/);
  for (const refusal of body.refused ?? []) expect(refusal.field).toMatch(/./);
}

function expectRefusal({ status, body }, expected, field) {
  expect([status, body.error?.field]).toEqual([expected, field]);
}

describe.each(routesWith('body'))('%s', (route) => {
  const sound = INPUTS[route].body;
  const soundText = JSON.stringify(sound);

  test('takes a body with any one part replaced, or refuses it by name', async () => {
    const replacements = oneof(constantFrom(...ODD_JSON), json({ maxDepth: 2, stringUnit: 'binary' }));
    const paths = pathsIn(sound);
    const property = asyncProperty(constantFrom(...paths), replacements, async (path, replacement) => {
      expectTakenOrRefusedAt(await send(route, { body: jsonWith(sound, path, replacement) }), path[0]);
    });
    const examples = Object.keys(sound).flatMap((key) => ODD_JSON.map((odd) => [[key], odd]));
    await assert(property, { seed: 1, examples, numRuns: examples.length + 20 + 2 * paths.length });
  });

  test.each(RESERVED_KEYS)('refuses the key %s by name', async (key) => {
    expectRefusal(await send(route, { body: `{"${key}":{"admin":true},${soundText.slice(1)}` }), 400, key);
    expect({}.admin).toBeUndefined();
  });

  test.each([
    ['cut off', soundText.slice(0, -1)],
    ['nested 20,000 deep', `{"a":${'['.repeat(20_000)}${']'.repeat(20_000)},${soundText.slice(1)}`],
    ['not UTF-8', Buffer.from(`{"a":"Zoë",${soundText.slice(1)}`, 'latin1')],
    ['in another charset', soundText, { 'Content-Type': 'application/json; charset=latin1' }],
    ['not the gzip that it claims', soundText, { 'Content-Encoding': 'gzip' }],
    ['in an unknown encoding', soundText, { 'Content-Encoding': 'rot13' }],
  ])('refuses a body that is %s', async (_, body, headers = {}) => {
    expectRefusal(await send(route, { body }, headers), 400, 'request');
  });

  test('refuses an oversize body, also when it is compressed', async () => {
    const body = ' '.repeat(4 * 2 ** 20) + soundText;
    expectRefusal(await send(route, { body }), 413, 'request');
    expectRefusal(
      await send(route, { body: gzipSync(body) }, { 'Content-Encoding': 'gzip' }),
      413,
      'request',
    );
  });

  test('refuses a list longer than any batch, wherever it is', async () => {
    expectRefusal(
      await send(route, { body: `{"a":[${Array(501).fill(0)}],${soundText.slice(1)}` }),
      400,
      'a',
    );
  });

  test('names a missing field when there is no body', async () => {
    const { status, body } = await send(route, {});
    expect(status).toBe(400);
    expect(Object.keys(sound)).toContain(body.error.field);
  });
});

describe.each(routesWith('query'))('%s', (route) => {
  const sound = INPUTS[route].query;
  const queryWith = (fields) => new URLSearchParams({ ...sound, ...fields }).toString();

  test.each(Object.keys(sound))('takes any %s, or refuses it by name', async (field) => {
    const property = asyncProperty(string({ unit: 'binary' }), async (text) => {
      expectTakenOrRefusedAt(await send(route, { query: queryWith({ [field]: text }) }), field);
    });
    await assert(property, { seed: 1, examples: ODD_TEXTS.map((text) => [text]), numRuns: 60 });
  });

  test.each(Object.keys(sound))(
    'refuses a %s that is ambiguous, badly encoded or repeated',
    async (field) => {
      for (const text of ['', '5+2', '52,5', '0x34', '1e999', '%ff%fe', '%', `1&${field}=2`]) {
        const query = queryWith({ [field]: 'HERE' }).replace('HERE', text);
        expectRefusal(await send(route, { query }), 400, field);
      }
    },
  );
});

test.each(ROUTES.filter((route) => Object.keys(INPUTS[route]).length === 0))(
  '%s, which takes no input, ignores whatever it is sent',
  async (route) => {
    const { http } = ENDS_SESSION.includes(route) ? await api.signUp() : user;
    const { ok } = await callRoute(http, route, { query: 'constructor=%00&a[b]=%ff', body: '{"cut' });
    expect(ok).toBe(true);
  },
);
