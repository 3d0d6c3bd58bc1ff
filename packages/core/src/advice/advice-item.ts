import type { Pollutant } from '../air/factors';
import type { Threshold } from '../alerts/settings';

export type AdviceTrigger =
  | 'treePollen'
  | 'grassPollen'
  | 'weedPollen'
  | 'mold'
  | 'dander'
  | Pollutant
  | 'airQuality'
  | 'coldDryAir'
  | 'thunderstorm'
  | 'goodDay';

export interface AdviceItem {
  id: string;
  trigger: AdviceTrigger;
  /** The lowest band at which it applies. */
  band: Threshold;
  /** The highest, since advice for a middling day is too mild for a bad one. */
  maxBand: Threshold;
  /** Band 5 spans two EPA levels. True keeps an item to an AQI over 300, false to 300 or less. */
  hazardous?: boolean;
  /** Only for someone who has asthma. */
  forAsthma?: boolean;
  title: string;
  body: string;
  /** The body whose public guidance it follows. */
  basedOn: string;
  /** The expert panel that reviewed it. Null until one really has. */
  reviewedBy: string | null;
}
