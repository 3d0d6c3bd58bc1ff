import { connectDatabase } from '@catkin/api/db/connection';
import { openLog } from '@catkin/api/logging';
import { startFeedServer } from '../doubles/feed-server';
import { startMailServer } from '../doubles/mail-server';
import { runScript } from './npm-script';
import { clientsOf, scratchDatabase } from './test-api';

function portOnceListening({ npm, output, ended }) {
  return new Promise((resolve, reject) => {
    npm.stdout.on('data', () => {
      const port = /"port":(\d+),"msg":"listening"/.exec(output.stdout)?.[1];
      if (port) resolve(port);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)), reject);
  });
}

/**
 * `npm start`, with an SMTP server and a feed server on loopback. `env` is laid over its settings; it has a database
 * of its own unless that names one. It is ready when it logs so, which needs the default `LOG_LEVEL`.
 */
export async function startProductionServer({ env = {} } = {}) {
  const database = env.DATABASE_URL ? { url: env.DATABASE_URL } : await scratchDatabase();
  const [mail, feed] = await Promise.all([startMailServer(), startFeedServer()]);
  const pool = connectDatabase(database.url, openLog('silent')).$client;
  const script = runScript(['start'], {
    DATABASE_URL: database.url,
    PGAPPNAME: 'catkin',
    SMTP_URL: mail.url,
    MAIL_FROM: 'Catkin <codes@catkin.example>',
    ENVIRONMENT_URL: feed.url,
    PORT: '0',
    ...env,
  });

  async function stop() {
    script.signalGroup('SIGTERM');
    await script.ended;
    await Promise.all([mail.stop(), feed.stop(), pool.end()]);
    await database.drop?.();
  }

  const port = await portOnceListening(script).catch((error) => stop().then(() => Promise.reject(error)));
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    databaseUrl: database.url,
    ...clientsOf(url, mail.inbox),
    codeFor: (email) => mail.inbox.codeFor(email),
    sql: async (text, values) => (await pool.query(text, values)).rows,
    stop,
    inbox: mail.inbox,
    feed,
    script,
  };
}
