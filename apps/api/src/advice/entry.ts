import type { AdviceItem, AdviceTrigger } from '@catkin/core/advice/advice-item';
import type { Threshold } from '@catkin/core/alerts/settings';

type Entry = Pick<AdviceItem, 'title' | 'body' | 'basedOn' | 'hazardous' | 'forAsthma'> & {
  /** The lowest and highest band that it suits; all of them when left out. */
  bands?: [Threshold, Threshold];
  /** Name the panel here only once it has reviewed this very wording. */
  reviewedBy?: string;
};

const EVERY_BAND: [Threshold, Threshold] = [1, 5];

export function adviceOn(trigger: AdviceTrigger, entries: Record<string, Entry>): AdviceItem[] {
  return Object.entries(entries).map(([name, { bands = EVERY_BAND, reviewedBy = null, ...text }]) => ({
    id: `${trigger}.${name}`,
    trigger,
    band: bands[0],
    maxBand: bands[1],
    reviewedBy,
    ...text,
  }));
}
