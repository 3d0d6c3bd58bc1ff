import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { openLog } from '@catkin/api/logging';
import { portsFrom } from './ports';
import { runExpo } from './server/expo-cli';
import { Inbox } from './server/inbox';
import { ensureDatabase } from './server/postgres';
import { SAMPLE_FAMILY_EMAIL, seedSampleFamily } from './server/sample-family';
import { serve, startDevStack } from './server/stack';

async function requireFreePort(port: number, host: string): Promise<void> {
  const stop = await serve(() => undefined, port, host).catch(() => {
    throw new Error(
      `Port ${port} is taken. Free it, or choose three others: npm run dev -- --port ${port + 10}`,
    );
  });
  await stop();
}

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new Error('This machine has no LAN address for a phone to reach.');
  return found.address;
}

try {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
  });
  if (!/^\d{4,5}$/.test(flags.port)) throw new Error('--port takes a port number.');
  const ports = portsFrom(Number(flags.port));
  const host = flags.lan ? '0.0.0.0' : '127.0.0.1';
  const phoneLine = flags.lan ? `\n  On a phone     exp://${lanAddress()}:${ports.app}` : '';
  for (const port of Object.values(ports)) await requireFreePort(port, host);
  await requireFreePort(ports.app, 'localhost');

  const stack = await startDevStack({
    databaseUrl: await ensureDatabase('catkin_dev'),
    appPort: ports.app,
    host,
    log: openLog('error'),
    inbox: new Inbox(({ to, code, text }) =>
      console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${text}`),
    ),
  });
  await seedSampleFamily(stack.services);

  const expo = runExpo(
    ['start', '--port', flags.port, flags.lan ? '--lan' : '--localhost'],
    ['ignore', 'pipe', 'inherit'],
  );
  process.on('SIGINT', () => expo.kill()).on('SIGTERM', () => expo.kill());
  expo.stdout?.pipe(process.stdout);
  expo.stdout?.on('data', (output) => {
    if (!String(output).includes('Waiting on')) return;
    console.log(`
Catkin is running. Ctrl-C stops it.
  App            http://localhost:${ports.app}${phoneLine}
  Control page   http://127.0.0.1:${ports.control}
  API            http://127.0.0.1:${ports.api}
Create an account with any address, or sign in as ${SAMPLE_FAMILY_EMAIL} for 90 days of sample logs.
The sign-in code prints here. The first page load takes a while, as the app is bundled then.
`);
  });

  const [code] = await once(expo, 'exit');
  await stack.stop();
  process.exit(expo.killed ? 0 : (code ?? 0));
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
