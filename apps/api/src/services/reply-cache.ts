import { LRUCache } from 'lru-cache';
import { FEED_REFRESH_MS } from './feed-cache';

const MAX_BYTES = 48 * 2 ** 20;

/** Keeps the bytes of recent replies, until their data is due to be fetched again. */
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
    const kept = this.replies.get(key);
    if (kept && this.now() < kept.until) return kept.json;

    const reply = await produce();
    const json = Buffer.from(JSON.stringify(reply));
    const until = reply.fetchedAt && isWhole(reply) ? Date.parse(reply.fetchedAt) + FEED_REFRESH_MS : 0;
    if (this.now() < until) this.replies.set(key, { json, until });
    return json;
  }
}
