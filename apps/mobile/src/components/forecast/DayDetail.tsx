import { rankAllergens, rankedFirst, rankPollutants } from '@catkin/core/air/bands';
import { ALLERGENS, POLLUTANTS } from '@catkin/core/air/factors';
import type { DailyForecast } from '@catkin/core/forecast/forecast';
import { bestHoursOutside } from '@catkin/core/forecast/outdoors';
import { absenceOf, peakOfDay, type IndexKind, type Outlook } from '@catkin/core/forecast/outlook';
import { useState, type ReactElement } from 'react';
import { useViewedPlace } from '../../hooks/use-family';
import { airText, indexName } from '../../i18n/air';
import { forecastText } from '../../i18n/forecast';
import { Card, CardHeading } from '../kit/Card';
import { GlyphLine } from '../kit/GlyphLine';
import { Row } from '../kit/Layout';
import { Segmented } from '../kit/Segmented';
import { Words } from '../kit/Words';
import { DataCredit } from '../shell/DataCredit';
import { DayWeather } from './DayWeather';
import { FactorRow } from './FactorRow';
import { HourBars } from './HourBars';

const KINDS: readonly IndexKind[] = ['pollen', 'pollution'];

export function DayDetail({ day, outlook }: { day: DailyForecast; outlook: Outlook }): ReactElement {
  const [kind, setKind] = useState(peakOfDay(day, outlook.thisHour)?.kind ?? 'pollen');
  const { place } = useViewedPlace();
  const best = bestHoursOutside(day, outlook.thisHour.at);
  return (
    <>
      <Row spread>
        <GlyphLine small icon="location-outline">
          {place.name}
        </GlyphLine>
        <DayWeather day={day} />
      </Row>
      <Card>
        <Row wrap spread>
          <CardHeading title={forecastText.throughTheDay} />
          <Segmented
            label={forecastText.chartKind}
            options={KINDS}
            value={kind}
            nameOf={(each) => indexName[each]}
            onChange={setKind}
          />
        </Row>
        <HourBars day={day} kind={kind} absence={absenceOf(outlook, kind)} />
        <GlyphLine icon="walk-outline">
          {best.kind === 'hours' ? (
            <>
              {forecastText.bestTime} <Words variant="strong">{`${best.from}–${best.to}`}</Words>
            </>
          ) : (
            forecastText.noBestHours[best.kind]
          )}
        </GlyphLine>
      </Card>
      <Card tight title={airText.allergens} aside={forecastText.allergenUnit}>
        {rankedFirst(rankAllergens(day.allergenLevels), ALLERGENS).map((factor) => (
          <FactorRow
            key={factor}
            factor={factor}
            level={day.allergenLevels[factor]}
            absence={absenceOf(outlook, factor)}
          />
        ))}
      </Card>
      <Card tight title={airText.pollutants} aside={forecastText.pollutantUnit}>
        {rankedFirst(rankPollutants(day.subIndexes), POLLUTANTS).map((factor) => (
          <FactorRow
            key={factor}
            factor={factor}
            level={day.subIndexes[factor]}
            absence={absenceOf(outlook, factor)}
          />
        ))}
      </Card>
      <Words variant="small">{forecastText.tapHint}</Words>
      <DataCredit {...outlook} />
    </>
  );
}
