import { rankAllergens, rankPollutants, pollenBand, type Band } from '../air/bands';
import { isPollutant, isWeather, type AirFactor } from '../air/factors';
import type { AlertLevel } from '../alerts/alert';
import type { DailyForecast } from '../forecast/forecast';
import { CAUTION_BAND, isThundery } from '../forecast/outdoors';
import { isHardDay, type Verdict } from '../report/analysis/findings';
import { DAY_MS } from '../time/instants';
import type { AdviceItem, AdviceTrigger } from './advice-item';

const HAZARDOUS_ABOVE_AQI = 300;
const UNHEALTHY_BAND = 4;
const NOTICEABLE_BAND = 2;
/** No health body names a cut-off for cold air; this one is ours. */
const COLD_DAY_MAX_C = 5;

interface Topic {
  trigger: AdviceTrigger;
  band: Band;
  /** On the US AQI, for a pollutant or overall air quality. */
  aqi?: number;
}

const COLD_DRY_AIR: Topic = { trigger: 'coldDryAir', band: 1 };

function triggerFor(factor: AirFactor): AdviceTrigger {
  if (factor === 'birch' || factor === 'alder' || factor === 'olive') return 'treePollen';
  if (factor === 'ragweed' || factor === 'mugwort') return 'weedPollen';
  return factor === 'grass' ? 'grassPollen' : factor;
}

function topicOf(factor: AirFactor | null, band: Band, value: number): Topic {
  if (factor === null) return { trigger: 'airQuality', band, aqi: value };
  return { trigger: triggerFor(factor), band, ...(isPollutant(factor) && { aqi: value }) };
}

function itemsOn(library: readonly AdviceItem[], topic: Topic, hasAsthma: boolean): AdviceItem[] {
  const hazardous = Math.round(topic.aqi ?? 0) > HAZARDOUS_ABOVE_AQI;
  return library.filter(
    (item) =>
      item.trigger === topic.trigger &&
      item.band <= topic.band &&
      item.maxBand >= topic.band &&
      (item.hazardous ?? hazardous) === hazardous &&
      (hasAsthma || !item.forAsthma),
  );
}

/** Steps through the items day by day, so that a run of like days does not repeat itself. */
function itemOfTheDay(items: readonly AdviceItem[], date: string): AdviceItem | undefined {
  return items[(Date.parse(date) / DAY_MS) % items.length];
}

/** An alert goes to the whole account, so its advice suits everyone. */
export function adviceForAlert(library: readonly AdviceItem[], level: AlertLevel): AdviceItem | undefined {
  return itemOfTheDay(itemsOn(library, topicOf(level.cause, level.band, level.value), false), level.date);
}

function topicOfDay(day: DailyForecast, verdict: Verdict | null): Topic | null {
  const levels = [...rankAllergens(day.allergenLevels), ...rankPollutants(day.subIndexes)];
  const topics = levels.map(({ factor, band, value }) => ({ factor, ...topicOf(factor, band, value) }));
  const overall =
    day.pollutionIndex === null || day.aqi === null ? [] : [topicOf(null, day.pollutionIndex, day.aqi)];
  const [worst] = [...topics, ...overall].sort((a, b) => b.band - a.band);

  const grassBand = pollenBand(day.allergenLevels.grass) ?? 0;
  if (grassBand >= CAUTION_BAND && day.hours.some(isThundery))
    return { trigger: 'thunderstorm', band: grassBand };
  // A person's own trigger comes first, unless the air is unhealthy for everyone.
  const isColdOrDryForThem = verdict?.direction === 'low' && isHardDay(verdict, day.means[verdict.factor]);
  const own = isColdOrDryForThem
    ? COLD_DRY_AIR
    : topics.find(({ factor, band }) => factor === verdict?.factor && band >= NOTICEABLE_BAND);
  if (own && (day.pollutionIndex ?? 0) < UNHEALTHY_BAND) return own;
  if (worst && worst.band >= CAUTION_BAND) return worst;
  if (day.tempMax !== null && day.tempMax <= COLD_DAY_MAX_C) return COLD_DRY_AIR;
  if (worst && worst.band >= NOTICEABLE_BAND) return worst;
  // Without a pollution index nobody knows that the day is good.
  if (day.pollutionIndex !== null) return { trigger: 'goodDay', band: 1 };
  return worst && worst.band > 0 ? worst : null;
}

export interface AdviceReader {
  hasAsthma: boolean;
  /** What their report says, if anything. */
  verdict: Verdict | null;
}

export function adviceForDay(
  library: readonly AdviceItem[],
  day: DailyForecast,
  reader: AdviceReader,
): AdviceItem | undefined {
  const topic = topicOfDay(day, reader.verdict);
  return topic ? itemOfTheDay(itemsOn(library, topic, reader.hasAsthma), day.date) : undefined;
}

/** What helps against a trigger on the days when it is bad. Only cold or dry weather has guidance, not warm or humid. */
export function adviceAgainst(
  library: readonly AdviceItem[],
  trigger: Pick<Verdict, 'factor' | 'direction'>,
  hasAsthma: boolean,
): AdviceItem[] {
  const { factor, direction } = trigger;
  if (isWeather(factor) && direction === 'high') return [];
  return itemsOn(
    library,
    { trigger: isWeather(factor) ? 'coldDryAir' : triggerFor(factor), band: CAUTION_BAND },
    hasAsthma,
  );
}
