import type { Band } from '@catkin/core/air/bands';
import type { AirFactor } from '@catkin/core/air/factors';
import type { BestDay, BestHours } from '@catkin/core/forecast/outdoors';
import type { DayPeak, IndexKind } from '@catkin/core/forecast/outlook';
import { skyOf } from '@catkin/core/forecast/sky';
import { agreeing, bandWord, factorPhrase, figure, indexName } from './air';
import { briefName, capitalised } from './common';
import { dateText } from './dates';

/** "very high" for pollen; for a pollutant, "an unhealthy level". */
function levelPhrase(kind: IndexKind, band: Band): string {
  const word = bandWord[kind][band].toLowerCase();
  return kind === 'pollen' ? word : `${word.startsWith('u') ? 'an' : 'a'} ${word} level`;
}

export function peakPhrase(kind: IndexKind, factor: AirFactor | null, band: Band): string {
  const subject = factor ? capitalised(factorPhrase(factor)) : indexName[kind];
  return `${subject} ${agreeing(factor, 'peaks', 'peak')} at ${levelPhrase(kind, band)}`;
}

function headline({ kind, factor, band, time, course }: DayPeak): string {
  const subject = factor ? capitalised(factorPhrase(factor)) : indexName[kind];
  const level = levelPhrase(kind, band);
  if (band === 0) return 'There is no pollen in the air today';
  if (band === 1) return kind === 'pollen' ? `${subject} stays low all day` : 'The air stays good all day';
  if (course === 'ahead')
    return `${subject} ${agreeing(factor, 'climbs', 'climb')} to ${level} around ${time}`;
  return course === 'behind'
    ? `${subject} peaked at ${level} around ${time}`
    : `${peakPhrase(kind, factor, band)} today`;
}

export const todayText = {
  title: 'Today',
  settings: 'Settings',
  headline,
  noHeadline: {
    down: 'The air data cannot be reached just now',
    other: 'There is no air forecast for today yet',
  },
  now: (kind: IndexKind): string => `${indexName[kind]} now`,
  topAllergens: 'Top allergens, at today’s peak',
  topPollutants: 'Top pollutants, at today’s peak',
  noPollen: 'There is no pollen today.',
  triggerOf: (name: string): string => `${briefName(name)}’s trigger`,
  perCubicMetre: (value: number): string => `${figure(value)}/m³`,
  onAqi: (value: number): string => `AQI ${figure(value)}`,
  aqiAgainstHour: (aqi: number, pm25: number): string =>
    `AQI ${figure(aqi)}, from the past 24 h · Fine particles ${figure(pm25)} µg/m³ this hour`,
  weatherDown: 'Weather: data unavailable, retry',
  offline: 'Offline',
  refresh: (asOf: string): string => `${asOf}, refresh`,
  awayFromHome: (home: string): string => `Logs and alerts stay with ${home}.`,
  backHome: 'Back home',
};

export const adviceText = {
  source: ({ basedOn, reviewedBy }: { basedOn: string; reviewedBy: string | null }): string =>
    reviewedBy ? `Reviewed by ${reviewedBy}` : `Based on ${basedOn} guidance`,
};

function bestDay({ day, isGood, isWet, allAlike }: BestDay, today: string): { title: string; body: string } {
  const name = day.date === today ? 'Today' : dateText.weekday(day.date);
  const { pollenIndex, pollutionIndex } = day;
  const pollen = pollenIndex
    ? `pollen is ${bandWord.pollen[pollenIndex].toLowerCase()}`
    : 'there is no pollen';
  const clauses = [
    ...(pollenIndex === null ? [] : [pollen]),
    ...(pollutionIndex === null ? [] : [`the air is ${bandWord.pollution[pollutionIndex].toLowerCase()}`]),
  ].join(' and ');
  if (allAlike) {
    return {
      title: isGood ? 'Any day will do for being outside' : 'No easy day is in sight',
      body: `Each day, ${clauses}.`,
    };
  }
  const body = `${capitalised(clauses)}.`;
  const sky = skyOf(day.weatherCode);
  if (!isGood) return { title: `${name} is the easiest of some hard days`, body };
  return isWet && sky
    ? { title: `${name} has the easiest air`, body: `${body} Expect ${skyText[sky].toLowerCase()}, though.` }
    : { title: `${name} is the best day to be outside`, body };
}

export const forecastText = {
  title: 'Forecast',
  bestDay,
  dayGone: { title: 'No forecast for this day', body: 'The forecast covers today and the next four days.' },
  throughTheDay: 'Through the day',
  chartKind: 'What the chart shows',
  bestTime: 'Best time outside:',
  noBestHours: {
    none: 'No good hours outside: levels stay high all day.',
    unknown: 'Too little is known to pick the best hours.',
    over: 'The daytime hours are over.',
  } satisfies Record<Exclude<BestHours['kind'], 'hours'>, string>,
  stretch: (from: string, level: string): string => `from ${from}, ${level}`,
  peak: (level: string, time: string): string => `Peaks at ${level}, around ${time}`,
  allergenUnit: 'peak, per m³',
  tapHint: 'Tap an allergen or pollutant to learn what it is.',
  pollutantUnit: 'peak, US AQI',
  affects: (factor: AirFactor): string =>
    `This much ${factorPhrase(factor)} affects people who are allergic to it.`,
  range: (low: string, high: string): string => `${low} to ${high}`,
};

export const skyText = {
  clear: 'Sunny',
  partlyCloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  rain: 'Rain',
  snow: 'Snow',
  thunder: 'Thunderstorms',
};
