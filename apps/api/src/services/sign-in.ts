import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_LIFE_MINUTES } from '@catkin/core/account/account';
import type { LoginReply } from '@catkin/core/api/replies';
import { MINUTE_MS } from '@catkin/core/time/instants';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { accounts, signInCodes } from '../db/schema';
import { Failure } from '../failure';
import type { ServerContext } from './context';
import type { Throttle } from './rate-limits';
import type { Sessions } from './sessions';
import { codeMail, noAccountMail } from './sign-in-mail';

const MAX_TRIES = 5;

/** A slow hash, since there are only a million codes to try. */
async function hashCode(code: string, salt: string): Promise<string> {
  const key = await promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
  return key.toString('hex');
}

export class SignIn {
  constructor(
    private readonly context: ServerContext,
    private readonly sessions: Sessions,
    private readonly throttle: Throttle,
  ) {}

  /** Only the mail tells whether the address has an account. The account itself is made at the first login. */
  async mailCode(email: string, client: string, { mayCreate }: { mayCreate: boolean }): Promise<void> {
    const { db, mailer, now } = this.context;
    await this.throttle.spend('codesPerClient', client);
    await this.throttle.spend('codesPerAddress', email);
    await this.throttle.spend('codesPerAddressDaily', email);

    const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
    const salt = randomBytes(16).toString('hex');
    const expiresAt = new Date(now() + SIGN_IN_CODE_LIFE_MINUTES * MINUTE_MS);
    const row = { email, salt, codeHash: await hashCode(code, salt), tries: 0, expiresAt };
    const getsCode = mayCreate || (await db.$count(accounts, eq(accounts.authSubject, email))) > 0;
    if (getsCode)
      await db.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });

    await mailer.send(getsCode ? codeMail(email, code) : noAccountMail(email)).catch((cause: unknown) => {
      throw new Failure('mail_unavailable', 'The mail could not be sent. Try again soon.', { cause });
    });
  }

  async logIn(email: string, code: string, client: string): Promise<LoginReply> {
    const { db, now } = this.context;
    await this.throttle.spend('loginsPerClient', client);
    if (!(await this.redeem(email, code))) {
      throw new Failure('wrong_code', 'That code is wrong, used or expired.', { field: 'code' });
    }
    const [user] = await db
      .insert(accounts)
      .values({ authSubject: email, createdAt: new Date(now()) })
      .onConflictDoUpdate({ target: accounts.authSubject, set: { authSubject: email } })
      .returning();
    if (!user) throw new Failure('internal', 'The account was not stored.');
    return {
      token: await this.sessions.open(user.id),
      user: { id: user.id, authSubject: email, createdAt: user.createdAt.toISOString() },
    };
  }

  /** The try is counted before the code is compared, so that parallel guesses get no more than their share. */
  private async redeem(email: string, code: string): Promise<boolean> {
    const { db, now } = this.context;
    const ofAddress = eq(signInCodes.email, email);
    const [open] = await db
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(and(ofAddress, lt(signInCodes.tries, MAX_TRIES), gt(signInCodes.expiresAt, new Date(now()))))
      .returning({ salt: signInCodes.salt });
    // Hashed either way, so that the time taken does not tell whether a code was waiting.
    const codeHash = await hashCode(code, open?.salt ?? '');
    const used = await db.delete(signInCodes).where(and(ofAddress, eq(signInCodes.codeHash, codeHash)));
    return used.rowCount === 1;
  }
}
