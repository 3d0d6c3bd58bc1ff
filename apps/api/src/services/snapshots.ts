import { FEED_PARTS } from '@catkin/core/air/readings';
import type { EnvironmentReply } from '@catkin/core/api/replies';
import { blankSnapshot } from '@catkin/core/diary/snapshot';
import { readingsOfHour } from '@catkin/core/feed/feed-hour';
import { cellId, toCell, type Coordinates } from '@catkin/core/place/grid';
import { DAY_MS, hourStart, isoAt } from '@catkin/core/time/instants';
import pLimit from 'p-limit';
import { Failure } from '../failure';
import type { ServerContext } from './context';
import { hourIn, liveSpan, utcDate, type CachedParts, type FeedCache } from './feed-cache';

/** An empty hour this recent is a fault that may yet be mended; an older one is a gap in the record. */
const RECENT_MS = 7 * DAY_MS;
/** The feed's record starts here, and it refuses to be asked about anything earlier. */
const FIRST_HOUR = Date.parse('2013-01-01T00:00:00Z');
const SPANS_AT_ONCE = 4;
/** After this long a batch starts no more calls to the feed, so that the app gets an answer within its 15 s. */
const BATCH_BUDGET_MS = 4000;

interface Point extends Coordinates {
  at?: string;
}

const NOTHING: CachedParts = { air: new Map(), weather: new Map() };

export class Snapshots {
  constructor(
    private readonly context: ServerContext,
    private readonly feed: FeedCache,
  ) {}

  /** One hour, to show: while the feed is down, what was cached for it will do. */
  async one(point: Point, userId: string): Promise<EnvironmentReply> {
    const [cell, hour] = [toCell(point), this.hourOf(point)];
    if (hour > this.context.now() || hour < FIRST_HOUR) {
      throw new Failure('invalid_request', 'at must be between 2013 and now', { field: 'at' });
    }
    const reply = this.replyFor(cell, hour, await this.read(cell, [hour], userId), { acceptStale: true });
    if (reply.fetchedAt === null) throw new Failure('feed_unavailable', 'Data unavailable, retry');
    return reply;
  }

  /** Many hours, to keep for good: whatever the feed cannot give now stays pending. */
  async many(points: readonly Point[], userId: string): Promise<EnvironmentReply[]> {
    const now = this.context.now();
    const wanted = points.map((point) => {
      const [cell, hour] = [toCell(point), this.hourOf(point)];
      const period = utcDate(hour) >= liveSpan(now).first ? 'live' : utcDate(hour).slice(0, 'YYYY-MM'.length);
      return { cell, hour, group: hour > now || hour < FIRST_HOUR ? null : `${cellId(cell)} ${period}` };
    });
    const cells = new Map(wanted.map(({ group, cell }) => [group, cell]));
    const partsOf = new Map<string | null, CachedParts>();
    const budget = AbortSignal.timeout(BATCH_BUDGET_MS);
    await pLimit(SPANS_AT_ONCE).map(cells, async ([group, cell]) => {
      if (group === null || budget.aborted) return;
      const hours = wanted.filter((point) => point.group === group).map(({ hour }) => hour);
      try {
        partsOf.set(group, await this.read(cell, hours, userId));
      } catch (error) {
        if (!(error instanceof Failure)) throw error;
      }
    });
    return wanted.map(({ cell, hour, group }) =>
      this.replyFor(cell, hour, partsOf.get(group) ?? NOTHING, { acceptStale: false }),
    );
  }

  hourOf({ at }: Point): number {
    return hourStart(at ? Date.parse(at) : this.context.now());
  }

  private isRecent(hour: number): boolean {
    return this.context.now() - hour < RECENT_MS;
  }

  private read(cell: Coordinates, hours: readonly number[], userId: string): Promise<CachedParts> {
    const live = liveSpan(this.context.now());
    const span = { first: utcDate(Math.min(...hours)), last: utcDate(Math.max(...hours)) };
    const expected = hours.filter((hour) => this.isRecent(hour));
    return this.feed.read({ cell, span: span.first >= live.first ? live : span, expected, userId });
  }

  private replyFor(
    cell: Coordinates,
    hour: number,
    parts: CachedParts,
    { acceptStale }: { acceptStale: boolean },
  ): EnvironmentReply {
    const answers = FEED_PARTS.flatMap((part) => {
      const day = parts[part].get(utcDate(hour));
      const values = hourIn(parts[part], hour);
      const counts = day && (acceptStale || !day.stale) && (values || !this.isRecent(hour));
      return counts ? [{ part, values, fetchedAt: day.fetchedAt }] : [];
    });
    const blank = blankSnapshot(`${cellId(cell)}@${isoAt(hour)}`, cell, isoAt(hour));
    if (hour < FIRST_HOUR) return { ...blank, pending: [], fetchedAt: null };
    if (answers.length === 0) return { ...blank, fetchedAt: null };
    return {
      ...blank,
      ...readingsOfHour(Object.assign({}, ...answers.map(({ values }) => values))),
      pending: FEED_PARTS.filter((part) => !answers.some((answer) => answer.part === part)),
      credit: this.context.provider.credit,
      fetchedAt: isoAt(Math.min(...answers.map(({ fetchedAt }) => fetchedAt))),
    };
  }
}
