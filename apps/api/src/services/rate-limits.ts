import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Failure } from '../failure';
import type { ServerContext } from './context';

const MINUTE_S = 60;
const HOUR_S = 60 * MINUTE_S;

export const RATE_LIMITS = {
  codesPerAddress: { points: 5, duration: 15 * MINUTE_S },
  codesPerAddressDaily: { points: 20, duration: 24 * HOUR_S },
  codesPerClient: { points: 100, duration: 15 * MINUTE_S },
  loginsPerClient: { points: 200, duration: 15 * MINUTE_S },
  feedLookupsPerUser: { points: 240, duration: MINUTE_S },
  receiptsPerUser: { points: 60, duration: HOUR_S },
  feedbackPerUser: { points: 30, duration: HOUR_S },
};

type LimitName = keyof typeof RATE_LIMITS;

/** Counters that all servers share through PostgreSQL. Subjects are stored hashed. */
export class Throttle {
  private readonly limiters: Record<LimitName, RateLimiterPostgres>;

  constructor({ db }: ServerContext) {
    const limiters = Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        ...limit,
        keyPrefix: name,
        storeClient: db.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]);
    this.limiters = Object.fromEntries(limiters);
  }

  async spend(limit: LimitName, subject: string): Promise<void> {
    try {
      await this.limiters[limit].consume(hash('sha256', subject));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const retryAfterSeconds = Math.ceil(refusal.msBeforeNext / 1000);
      throw new Failure('rate_limited', `Too many requests. Try again in ${retryAfterSeconds} s.`, {
        retryAfterSeconds,
      });
    }
  }

  async forget(subject: string): Promise<void> {
    await Promise.all(Object.values(this.limiters).map((limiter) => limiter.delete(hash('sha256', subject))));
  }
}
