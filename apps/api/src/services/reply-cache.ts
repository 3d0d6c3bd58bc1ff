import { MINUTE_MS } from '@catkin/core/time/instants';
import { LRUCache } from 'lru-cache';
import { FEED_REFRESH_MS } from './feed-cache';

const MAX_BYTES = 48 * 2 ** 20;
/** Every zone's days, and every UTC hour, begin on a quarter of an hour. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Keeps the bytes of recent replies from the feed, until the hour, the day or the data could have changed. */
export class ReplyCache {
  readonly replies = new LRUCache<string, { json: Buffer; until: number }>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });

  constructor(private readonly now: () => number) {}

  /** A reply that lacks a part is not kept, so that the next asker gets it as soon as the feed is back. */
  async json<Reply extends { fetchedAt: string | null }>(
    key: string,
    produce: () => Promise<Reply>,
    isWhole: (reply: Reply) => boolean,
  ): Promise<Buffer> {
    const now = this.now();
    const kept = this.replies.get(key);
    if (kept && now < kept.until) return kept.json;

    const reply = await produce();
    const json = Buffer.from(JSON.stringify(reply));
    if (reply.fetchedAt !== null && isWhole(reply)) {
      const nextQuarter = now - (now % QUARTER_HOUR_MS) + QUARTER_HOUR_MS;
      this.replies.set(key, {
        json,
        until: Math.min(nextQuarter, Date.parse(reply.fetchedAt) + FEED_REFRESH_MS),
      });
    }
    return json;
  }
}
