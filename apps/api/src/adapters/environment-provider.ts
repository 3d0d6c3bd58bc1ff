import type { FeedPart } from '@catkin/core/air/readings';
import type { FeedHour } from '@catkin/core/feed/feed-hour';
import type { Coordinates } from '@catkin/core/place/grid';

/** UTC dates, both included. */
export interface DateSpan {
  first: string;
  last: string;
}

export interface EnvironmentProvider {
  /** Shown beside every display of its data. */
  credit: string;
  /** The hours that it knows, past or forecast. Rejects when it is down. */
  hours(part: FeedPart, cell: Coordinates, span: DateSpan): Promise<FeedHour[]>;
}
