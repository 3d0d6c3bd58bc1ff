import type { DailyForecast } from '@catkin/core/forecast/forecast';
import { isHardDay } from '@catkin/core/report/analysis/findings';
import type { ReactElement } from 'react';
import type { PersonalTrigger } from '../../hooks/use-personal-trigger';
import { hardDayPhrase } from '../../i18n/verdict';
import { Tag } from '../kit/Tag';

/** Marks a day that reaches the level which the person's report names. */
export function HardDayTag({
  day,
  trigger,
}: {
  day: DailyForecast;
  trigger: PersonalTrigger | null;
}): ReactElement | null {
  if (!trigger || !isHardDay(trigger.verdict, day.means[trigger.verdict.factor])) return null;
  return <Tag look="tint" text={hardDayPhrase(trigger.verdict, trigger.name)} />;
}
