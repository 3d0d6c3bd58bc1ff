import { parseArgs } from 'node:util';
import { decimalField, emailField } from '@catkin/core/api/fields';
import { eq } from 'drizzle-orm';
import { object } from 'yup';
import { connectDatabase, migrateDatabase, type Database } from './db/connection';
import { accounts } from './db/schema';
import { readInput } from './input';
import { openLog } from './logging';
import { Entitlements } from './services/entitlements';
import { latestFeedback } from './services/feedback-inbox';
import { changeEligibilityRule } from './services/remote-config';
import { startSyncEra } from './services/sync-era';
import { databaseSettings, readSettings } from './settings';

const USAGE = `Usage: npm run -s operator -- COMMAND
  feedback [--count 50]                                the latest feedback, one JSON object a line
  grant --email ADDRESS [--days 30]                    give an account a period of the report
  config [--minLogs N] [--minDays N] [--windowDays N]  show or change what unlocks the report
  restored                                             after a restore, have every phone upload all it holds`;

const log = openLog('silent');
const countField = decimalField.integer().min(1).max(10_000);

interface Command {
  flags: string[];
  run(db: Database, flags: object): Promise<object[]>;
}

const COMMANDS = new Map<string, Command>(
  Object.entries({
    feedback: {
      flags: ['count'],
      run: (db, flags) =>
        latestFeedback(db, readInput(object({ count: countField.default(50) }), flags).count),
    },
    grant: {
      flags: ['email', 'days'],
      async run(db, flags) {
        const { email, days } = readInput(object({ email: emailField, days: countField.default(30) }), flags);
        const [user] = await db.select().from(accounts).where(eq(accounts.authSubject, email));
        if (!user) throw new Error(`No account has the address ${email}.`);
        return [
          await new Entitlements({ db, log, now: Date.now, verifiers: new Map() }).grant(user.id, days),
        ];
      },
    },
    config: {
      flags: ['minLogs', 'minDays', 'windowDays'],
      run: async (db, flags) => [await changeEligibilityRule(db, flags)],
    },
    restored: {
      flags: [],
      run: (db) => startSyncEra(db).then(async () => [{ accounts: await db.$count(accounts) }]),
    },
  } satisfies Record<string, Command>),
);

/** JSON with every control character escaped, so that what users wrote cannot steer the terminal. */
function printable(row: object): string {
  const escaped = (control: string): string => `\\u${control.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(row).replace(/[\p{Cc}\p{Bidi_Control}]/gu, escaped);
}

try {
  const [name = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command) throw new Error(USAGE);
  const options = Object.fromEntries(command.flags.map((flag) => [flag, { type: 'string' } as const]));
  const { values } = parseArgs({ args, options });
  const db = connectDatabase(readSettings(databaseSettings, process.env).DATABASE_URL, log);
  try {
    await migrateDatabase(db, log);
    for (const row of await command.run(db, { ...values })) console.log(printable(row));
  } finally {
    await db.$client.end();
  }
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code);
  process.exitCode = 1;
}
