import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startTestApi } from '../support/test-api';

let api, user;
beforeAll(async () => (api = await startTestApi()));
beforeEach(async () => (user = await api.signUp()));
afterAll(() => api.stop());

const send = (message) => user.http.post('/feedback').send(message);
const stored = () => api.sql('select category, text from feedback where user_id = $1', [user.user.id]);

test('a message is stored once however often it is sent', async () => {
  const message = { id: randomUUID(), category: 'idea', text: 'Add hazel, please.' };
  await Promise.all([send(message).expect(201), send(message).expect(201)]);
  await send(message).expect(201);
  expect(await stored()).toEqual([{ category: 'idea', text: 'Add hazel, please.' }]);
});

test('a thousand emoji fit, and need neither an id nor a category', async () => {
  const text = '🌾'.repeat(1000);
  await send({ text: ` ${text}\n` }).expect(201);
  expect(await stored()).toEqual([{ category: null, text }]);
});

test.each([
  ['1,001 characters', 'text', { text: 'a'.repeat(1001) }],
  ['only spaces', 'text', { text: ' \n ' }],
  ['an unknown category', 'category', { text: 'Hello', category: 'praise' }],
])('a message with %s is refused at %s', async (_, field, message) => {
  expect((await send(message).expect(400)).body.error.field).toBe(field);
  expect(await stored()).toEqual([]);
});
