import { rankAllergens, rankPollutants, type BandedLevel } from '@catkin/core/air/bands';
import { isPollutant, type AirFactor } from '@catkin/core/air/factors';
import type { DailyForecast } from '@catkin/core/forecast/forecast';
import { CAUTION_BAND } from '@catkin/core/forecast/outdoors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/use-palette';
import type { PersonalTrigger } from '../../hooks/use-personal-trigger';
import { airText, measure, shortName } from '../../i18n/air';
import { todayText } from '../../i18n/forecast';
import { Column, Row } from '../kit/Layout';
import { Meter } from '../kit/Meter';
import { Tag } from '../kit/Tag';
import { Words } from '../kit/Words';

const TOP_COUNT = 3;

function amountOf({ factor, value }: BandedLevel<AirFactor>): string {
  if (factor === 'dander') return measure(factor, value, 'metric');
  return isPollutant(factor) ? todayText.onAqi(value) : todayText.perCubicMetre(value);
}

interface FactorListProps {
  title: string;
  levels: BandedLevel<AirFactor>[];
  trigger: PersonalTrigger | null;
  note?: string;
}

/** The top three, and the person's own trigger wherever it ranks. */
function FactorList({ title, levels, trigger, note }: FactorListProps): ReactElement {
  const { bands } = usePalette();
  const shown = levels.filter(({ factor }, rank) => rank < TOP_COUNT || factor === trigger?.verdict.factor);
  return (
    <Column>
      <Words variant="small">{title}</Words>
      {note ? <Words>{note}</Words> : null}
      {shown.map((level) => {
        const { factor, band } = level;
        const mark = trigger?.verdict.factor === factor ? todayText.triggerOf(trigger.name) : null;
        const spoken = [
          shortName(factor),
          mark,
          airText.level(isPollutant(factor) ? 'pollution' : 'pollen', band),
          amountOf(level),
        ];
        return (
          <Row key={factor} accessible role="group" aria-label={spoken.filter(Boolean).join(', ')}>
            <Row gap="xs" fill wrap>
              <Words>{shortName(factor)}</Words>
              {mark && <Tag look="tint" text={mark} />}
            </Row>
            <View style={styles.meter}>
              <Meter filled={band} color={bands[band].mark} />
            </View>
            <Words variant="small" style={styles.amount}>
              {amountOf(level)}
            </Words>
          </Row>
        );
      })}
    </Column>
  );
}

/** Allergens where there is a source for them; pollutants where there is none, or when they are the day's trouble. */
export function TopFactors({
  day,
  trigger,
}: {
  day: DailyForecast;
  trigger: PersonalTrigger | null;
}): ReactElement {
  const allergens = rankAllergens(day.allergenLevels);
  const isPolluted = (day.pollutionIndex ?? 0) >= CAUTION_BAND;
  // On a bad day, a pollutant that happens to be low must not read as good news.
  const pollutants = rankPollutants(day.subIndexes).filter(({ band }) => !isPolluted || band > 1);
  const pollutantsMatter =
    day.pollenIndex === null || isPolluted || isPollutant(trigger?.verdict.factor ?? '');
  return (
    <>
      {allergens.length > 0 && (
        <FactorList
          title={todayText.topAllergens}
          levels={allergens.filter(({ band }) => band > 0)}
          trigger={trigger}
          note={day.pollenIndex === 0 ? todayText.noPollen : undefined}
        />
      )}
      {pollutants.length > 0 && pollutantsMatter && (
        <FactorList title={todayText.topPollutants} levels={pollutants} trigger={trigger} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ meter: { width: '27%' }, amount: { minWidth: 64, textAlign: 'right' } });
