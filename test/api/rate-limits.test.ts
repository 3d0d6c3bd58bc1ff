import { randomUUID } from 'node:crypto';
import { RATE_LIMITS } from '@catkin/api/services/rate-limits';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { callRoute, soundInputs, startApiWithStore } from '../support/api-routes';

let proxied, direct;
beforeAll(async () => {
  proxied = await startApiWithStore({ proxyHops: 1 });
  direct = await startApiWithStore({ proxyHops: 0, databaseUrl: proxied.databaseUrl });
});
beforeEach(() => proxied.sql('delete from rate_limits'));
afterAll(() => direct.stop().then(proxied.stop));

/** Brings every counter of a limit to its end, which spares the test hundreds of calls. */
const useUp = (limit) =>
  proxied.sql(`update rate_limits set points = $1 where key like $2 || ':%'`, [
    RATE_LIMITS[limit].points,
    limit,
  ]);

const askForCode = ({ http }, client, email = `${randomUUID()}@example.com`) =>
  http.post('/auth/signup').set('X-Forwarded-For', client).send({ email });

test('two servers mail an address five codes between them, and more once the wait is over', async () => {
  const replies = await Promise.all(
    [proxied, direct, proxied, direct, proxied, direct, proxied].map((server, n) =>
      askForCode(server, `192.0.2.${n}`, n % 3 ? 'mia@example.com' : ' MIA@example.com'),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([202, 202, 202, 202, 202, 429, 429]);
  expect(proxied.inbox.mails.length + direct.inbox.mails.length).toBe(5);
  const { body, headers } = replies.find(({ status }) => status === 429);
  expect(body.error.code).toBe('rate_limited');
  expect(Number(headers['retry-after'])).toBeGreaterThan(800);

  await proxied.sql(`update rate_limits set expire = 0`);
  await askForCode(direct, '192.0.2.1', 'mia@example.com').expect(202);
});

test.each([
  ['codesPerAddressDaily', 'POST /auth/code'],
  ['loginsPerClient', 'POST /auth/login'],
  ['feedLookupsPerUser', 'GET /forecast'],
  ['receiptsPerUser', 'POST /entitlement/verify'],
  ['feedbackPerUser', 'POST /feedback'],
])('%s stops %s for whoever has used it up, and for nobody else', async (limit, route) => {
  const statusFor = async (user) => {
    await proxied.forgetFeed();
    return (await callRoute(user.http, route, soundInputs(user)[route])).status;
  };
  const user = await proxied.signUp();
  const usual = await statusFor(user);
  await useUp(limit);
  expect([await statusFor(user), await statusFor(await proxied.signUp())]).toEqual([429, usual]);
});

test('a cached place opens for someone who has used up their look-ups', async () => {
  const { http } = await proxied.signUp();
  await http.get('/forecast?lat=48.1&lon=11.6').expect(200);
  await useUp('feedLookupsPerUser');
  expect((await http.get('/environment?lat=48.1&lon=11.6')).status).toBe(200);
});

test.each([
  ['the same address', 429, '192.0.2.1', '192.0.2.1'],
  ['the next IPv4 address', 202, '192.0.2.1', '192.0.2.2'],
  ['an address put before the proxy’s entry', 429, '192.0.2.1', '198.51.100.7, 192.0.2.1'],
  ['the same IPv4 address, spelled as IPv6', 429, '192.0.2.1', '::ffff:192.0.2.1'],
  ['the next IPv4 address, spelled as IPv6', 202, '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ['other last bits of an IPv6 address', 429, '2001:db8:0:100::1', '2001:DB8:0:100:ffff:1:2:3'],
  ['another subnet of one IPv6 subscriber', 429, '2001:db8:0:100::1', '2001:db8:0:1ff::1'],
  ['the next IPv6 subscriber', 202, '2001:db8:0:100::1', '2001:db8:0:200::1'],
])('behind a proxy, after one client’s limit, %s gets a %i', async (_, status, first, second) => {
  await askForCode(proxied, first).expect(202);
  await useUp('codesPerClient');
  expect((await askForCode(proxied, second)).status).toBe(status);
});

test('with no proxy set, a forwarded address is not believed', async () => {
  await askForCode(direct, '192.0.2.1').expect(202);
  await useUp('codesPerClient');
  expect((await askForCode(direct, '192.0.2.2')).status).toBe(429);
});
