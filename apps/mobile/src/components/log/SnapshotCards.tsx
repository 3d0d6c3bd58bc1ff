import { aqiBand, rankAllergens, rankedFirst, rankPollutants } from '@catkin/core/air/bands';
import { ALLERGENS, levelsOf, POLLUTANTS } from '@catkin/core/air/factors';
import { readingOf, type EnvSnapshot } from '@catkin/core/air/readings';
import type { ReactElement } from 'react';
import { useFamily } from '../../hooks/use-family';
import { absenceText, airText, factorName, measure, unitOf } from '../../i18n/air';
import { logDetailText } from '../../i18n/logging';
import { FactorRow } from '../forecast/FactorRow';
import { Card } from '../kit/Card';
import { GlyphLine } from '../kit/GlyphLine';
import { Row } from '../kit/Layout';
import { LevelLine } from '../kit/LevelLine';
import { LevelTag } from '../kit/LevelTag';
import { PlainRow } from '../kit/Rows';
import { Words } from '../kit/Words';

function StillToCome({ title }: { title: string }): ReactElement {
  return (
    <Card title={title}>
      <GlyphLine icon="hourglass-outline">{logDetailText.toCome}</GlyphLine>
    </Card>
  );
}

function WeatherCard({ snapshot }: { snapshot: EnvSnapshot }): ReactElement {
  const { units } = useFamily();
  return (
    <Card title={airText.weather}>
      {(['tempC', 'humidity'] as const).map((factor) => {
        const value = snapshot[factor];
        return (
          <Row key={factor} wrap spread>
            <Words>{factorName[factor]}</Words>
            <Words ink="secondary">
              {value === null ? absenceText.noSource : measure(factor, value, units)}
            </Words>
          </Row>
        );
      })}
    </Card>
  );
}

function AirCards({ snapshot }: { snapshot: EnvSnapshot }): ReactElement {
  const allergens = levelsOf(ALLERGENS, (allergen) => readingOf(snapshot, allergen));
  return (
    <>
      <Card tight title={airText.allergens} aside={logDetailText.perCubicMetre}>
        {rankedFirst(rankAllergens(allergens), ALLERGENS).map((factor) => (
          <FactorRow key={factor} factor={factor} level={allergens[factor]} absence="noSource" />
        ))}
      </Card>
      <Card tight title={airText.pollutants} aside={unitOf('pm25', 'metric')}>
        {rankedFirst(rankPollutants(snapshot.subIndexes), POLLUTANTS).map((factor) => (
          <FactorRow
            key={factor}
            factor={factor}
            level={snapshot.subIndexes[factor]}
            shown={snapshot[factor]}
            absence="noSource"
          />
        ))}
        <PlainRow>
          <LevelLine name={airText.aqi} value={snapshot.aqi}>
            <LevelTag kind="pollution" band={aqiBand(snapshot.aqi)} />
          </LevelLine>
        </PlainRow>
      </Card>
      <Words variant="small">{logDetailText.bandsLag}</Words>
    </>
  );
}

/** The whole snapshot, or which part of it is still to come. */
export function SnapshotCards({ snapshot }: { snapshot: EnvSnapshot | null }): ReactElement {
  const awaitsAir = snapshot?.pending.includes('air');
  const awaitsWeather = snapshot?.pending.includes('weather');
  if (!snapshot || (awaitsAir && awaitsWeather)) return <StillToCome title={logDetailText.snapshot} />;
  return (
    <>
      {awaitsWeather ? <StillToCome title={airText.weather} /> : <WeatherCard snapshot={snapshot} />}
      {awaitsAir ? <StillToCome title={logDetailText.snapshot} /> : <AirCards snapshot={snapshot} />}
      <Words variant="small">{snapshot.credit}</Words>
    </>
  );
}
