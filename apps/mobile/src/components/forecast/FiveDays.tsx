import { bestDayOutside, daysStillAhead } from '@catkin/core/forecast/outdoors';
import { absenceOf, type Outlook } from '@catkin/core/forecast/outlook';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { usePersonalTrigger } from '../../hooks/use-personal-trigger';
import { dateText } from '../../i18n/dates';
import { forecastText, todayText } from '../../i18n/forecast';
import { Card } from '../kit/Card';
import { Glyph } from '../kit/Glyph';
import { Row } from '../kit/Layout';
import { LevelTag } from '../kit/LevelTag';
import { Words } from '../kit/Words';
import { DataCredit } from '../shell/DataCredit';
import { DayWeather } from './DayWeather';
import { HardDayTag } from './HardDayTag';

export function FiveDays({ outlook }: { outlook: Outlook }): ReactElement {
  const trigger = usePersonalTrigger();
  const { days, today, thisHour, failed } = outlook;
  const best = bestDayOutside(daysStillAhead(days, thisHour.at));
  const summary = best && forecastText.bestDay(best, today.date);
  return (
    <>
      {summary && (
        <Card tinted title={summary.title}>
          <Words>{summary.body}</Words>
        </Card>
      )}
      {days.map((day) => (
        <Card key={day.date} onPress={() => router.navigate(`/day/${day.date}`)}>
          <Row>
            <Row gap="xs" fill wrap>
              <Words variant="strong">{day === today ? todayText.title : dateText.brief(day.date)}</Words>
              <HardDayTag day={day} trigger={trigger} />
            </Row>
            <DayWeather day={day} />
            <Glyph name="chevron-forward" size={18} ink="secondary" />
          </Row>
          <Row wrap>
            <LevelTag named kind="pollen" band={day.pollenIndex} absence={absenceOf(outlook, 'pollen')} />
            <LevelTag
              named
              kind="pollution"
              band={day.pollutionIndex}
              absence={absenceOf(outlook, 'pollution')}
            />
          </Row>
        </Card>
      ))}
      {failed.includes('weather') && <Words variant="small">{todayText.weatherDown}</Words>}
      <DataCredit {...outlook} />
    </>
  );
}
