import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { openLog } from '@catkin/api/logging';
import { launchServer, type ServerOptions } from '@catkin/api/server';
import type { ServerServices } from '@catkin/api/services/assemble';
import { portsFrom } from '../ports';
import { controlApp, type StandIns } from './control';
import { Inbox } from './inbox';
import { LOCAL_STORE, LocalStore } from './local-store';
import { SampleWorld } from './sample-world';

export interface DevStack extends StandIns {
  services: ServerServices;
  stop(): Promise<void>;
}

interface StackOptions extends Partial<ServerOptions> {
  databaseUrl: string;
  appPort: number;
  inbox?: Inbox;
}

/** Resolves with the way to stop it. */
export async function serve(
  listener: RequestListener,
  port: number,
  host: string,
): Promise<() => Promise<unknown>> {
  const server = createServer(listener);
  await once(server.listen(port, host), 'listening');
  return () => {
    server.close().closeAllConnections();
    return once(server, 'close');
  };
}

/** The server's dev entry: the real API with the stand-ins handed in, and the control page beside it. */
export async function startDevStack({
  appPort,
  inbox = new Inbox(),
  ...options
}: StackOptions): Promise<DevStack> {
  const { now = Date.now, host = '127.0.0.1' } = options;
  const ports = portsFrom(appPort);
  const standIns = { inbox, world: new SampleWorld(now), store: new LocalStore(now) };
  const webOrigins = ['localhost', '127.0.0.1'].map((name) => `http://${name}:${ports.app}`);
  const { services, stop } = await launchServer({
    host,
    port: ports.api,
    proxyHops: 0,
    webOrigins,
    runsJobs: true,
    mailer: inbox,
    provider: standIns.world,
    verifiers: new Map([[LOCAL_STORE, standIns.store]]),
    now,
    log: openLog('silent'),
    ...options,
  });
  const stopControl = await serve(controlApp(services, standIns, webOrigins), ports.control, host);
  return { ...standIns, services, stop: () => stopControl().then(stop) };
}
