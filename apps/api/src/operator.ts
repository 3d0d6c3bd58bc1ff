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
import { databaseSettings, readSettings } from './settings';

const USAGE = `Usage: npm run -s operator -- COMMAND
  feedback [--count 50]                                the latest feedback, one JSON object a line
  grant --email ADDRESS [--days 30]                    give an account a period of the report
  config [--minLogs N] [--minDays N] [--windowDays N]  show or change what unlocks the report`;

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
  } satisfies Record<string, Command>),
);

try {
  const [name = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command) throw new Error(USAGE);
  const options = Object.fromEntries(command.flags.map((flag) => [flag, { type: 'string' } as const]));
  const { values } = parseArgs({ args, options });
  const db = connectDatabase(readSettings(databaseSettings, process.env).DATABASE_URL, log);
  try {
    await migrateDatabase(db, log);
    // As JSON, what users wrote cannot steer the terminal.
    for (const row of await command.run(db, { ...values })) console.log(JSON.stringify(row));
  } finally {
    await db.$client.end();
  }
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
