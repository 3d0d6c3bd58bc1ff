import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { runScript } from '../support/npm-script';

const startDev = (port, env) => runScript(['dev', '--', '--port', String(port)], env).ended;

test('with PostgreSQL unreachable, `npm run dev` says so in one line', async () => {
  const closed = createServer((socket) => socket.end());
  await once(closed.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void closed.close());
  const { status, stderr } = await startDev(23_900, {
    DATABASE_URL: `postgres://me:secret@127.0.0.1:${closed.address().port}/x`,
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL at 127\.0\.0\.1:\d+ .*DATABASE_URL\.\n$/);
});

test('with a port taken, it says so in one line', async () => {
  const squatter = createServer();
  await once(squatter.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void squatter.close());
  const { status, stderr } = await startDev(squatter.address().port, {});
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Port \d+ is taken\..*\n$/);
});
