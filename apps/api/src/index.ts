import { smtpMailer } from './adapters/mailer';
import { openMeteoProvider } from './adapters/open-meteo';
import { openLog } from './logging';
import { launchServer } from './server';
import { readSettings, serverSettings } from './settings';
import { configuredVerifiers } from './store-settings';

try {
  const settings = readSettings(serverSettings, process.env);
  const log = openLog(settings.LOG_LEVEL);
  // Node's own report of a crash would print the error's message, and whatever that quotes.
  process.on('uncaughtException', (err) => {
    log.fatal({ err }, 'crashed');
    process.exit(1);
  });
  const server = await launchServer({
    databaseUrl: settings.DATABASE_URL,
    host: settings.HOST,
    port: settings.PORT,
    proxyHops: settings.PROXY_HOPS,
    webOrigins: settings.WEB_ORIGINS.map((url) => new URL(url).origin),
    runsJobs: settings.RUN_JOBS,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    provider: openMeteoProvider(settings.ENVIRONMENT_URL),
    verifiers: configuredVerifiers(process.env),
    now: Date.now,
    log,
  });
  // Both npm and the terminal pass on one Ctrl-C, so a second signal must change nothing.
  const told = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  log.info({ port: server.port }, 'listening');
  await told;
  await server.stop();
  log.info('stopped');
  process.exit(0);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Catkin's server cannot run: ${message || code}`);
  process.exit(1);
}
