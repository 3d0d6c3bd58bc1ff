import { aqiBand, rankPollutants } from '@catkin/core/air/bands';
import { isWeather } from '@catkin/core/air/factors';
import { CAUTION_BAND } from '@catkin/core/forecast/outdoors';
import { absenceOf, peakOfDay, type IndexKind, type Outlook } from '@catkin/core/forecast/outlook';
import type { ReactElement } from 'react';
import { useFamily } from '../../hooks/use-family';
import type { PersonalTrigger } from '../../hooks/use-personal-trigger';
import { measure } from '../../i18n/air';
import { commonText } from '../../i18n/common';
import { todayText } from '../../i18n/forecast';
import { HardDayTag } from '../forecast/HardDayTag';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { GlyphLine } from '../kit/GlyphLine';
import { Column, Row } from '../kit/Layout';
import type { Action } from '../kit/Tappable';
import { Words } from '../kit/Words';
import { DataCredit } from '../shell/DataCredit';
import { IndexTile } from './IndexTile';
import { TopFactors } from './TopFactors';

/** The particle AQI averages the past day, so it can be high though this hour's air is clean. Both are shown. */
function ParticleLag({ outlook: { today, thisHour } }: { outlook: Outlook }): ReactElement | null {
  const { aqi, pm25 } = thisHour;
  const isParticleDay = rankPollutants(today.subIndexes)[0]?.factor === 'pm25';
  if (!isParticleDay || aqi === null || pm25 === null || (aqiBand(aqi) ?? 0) < CAUTION_BAND) return null;
  return <Words variant="small">{todayText.aqiAgainstHour(aqi, pm25)}</Words>;
}

interface AirNowCardProps {
  outlook: Outlook;
  trigger: PersonalTrigger | null;
  onRetry: Action;
}

export function AirNowCard({ outlook, trigger, onRetry }: AirNowCardProps): ReactElement {
  const { units } = useFamily();
  const { today, thisHour, failed } = outlook;
  const { tempC, humidity } = thisHour;
  const peak = peakOfDay(today, thisHour);
  const kinds: IndexKind[] =
    absenceOf(outlook, 'pollen') === 'noSource' ? ['pollution', 'pollen'] : ['pollen', 'pollution'];

  return (
    <Card>
      <Column gap="md">
        <Words variant="heading" level={2}>
          {peak ? todayText.headline(peak) : todayText.noHeadline[failed.includes('air') ? 'down' : 'other']}
        </Words>
        <Row>
          {kinds.map((kind) => (
            <IndexTile key={kind} kind={kind} outlook={outlook} />
          ))}
        </Row>
        <ParticleLag outlook={outlook} />
        <TopFactors day={today} trigger={trigger} />
        {trigger && isWeather(trigger.verdict.factor) && (
          <Row>
            <HardDayTag day={today} trigger={trigger} />
          </Row>
        )}
        <Row wrap spread>
          <Row gap="md" wrap style={{ flexShrink: 1 }}>
            {tempC !== null && (
              <GlyphLine small icon="thermometer-outline">
                {measure('tempC', tempC, units)}
              </GlyphLine>
            )}
            {humidity !== null && (
              <GlyphLine small icon="water-outline">
                {measure('humidity', humidity, units)}
              </GlyphLine>
            )}
            {failed.includes('weather') && (
              <GlyphLine small icon="cloud-offline-outline">
                {todayText.weatherDown}
              </GlyphLine>
            )}
          </Row>
          <DataCredit {...outlook} />
        </Row>
        {failed.length > 0 && (
          <Button kind="secondary" icon="refresh" label={commonText.retry} onPress={onRetry} />
        )}
      </Column>
    </Card>
  );
}
