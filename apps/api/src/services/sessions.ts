import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@catkin/core/time/instants';
import { eq, sql } from 'drizzle-orm';
import { sessions } from '../db/schema';
import type { ServerContext } from './context';

/** Counted from the last use, and long enough to span the months between two pollen seasons. */
const SESSION_LIFE_MS = 365 * DAY_MS;

export class Sessions {
  private readonly lookUp;

  constructor(private readonly context: ServerContext) {
    this.lookUp = context.db
      .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('session_of_token');
  }

  async open(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(this.context.now() + SESSION_LIFE_MS);
    await this.context.db.insert(sessions).values({ tokenHash: hash('sha256', token), userId, expiresAt });
    return token;
  }

  async userOf(token: string): Promise<string | null> {
    const { db, now } = this.context;
    const tokenHash = hash('sha256', token);
    const [session] = await this.lookUp.execute({ tokenHash });
    if (!session) return null;
    const lifeLeft = session.expiresAt.getTime() - now();
    if (lifeLeft <= 0) return null;
    if (lifeLeft < SESSION_LIFE_MS - DAY_MS) {
      const expiresAt = new Date(now() + SESSION_LIFE_MS);
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return session.userId;
  }

  async revoke(token: string): Promise<void> {
    await this.context.db.delete(sessions).where(eq(sessions.tokenHash, hash('sha256', token)));
  }
}
