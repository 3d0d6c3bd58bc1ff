import type { DailyForecast } from '@catkin/core/forecast/forecast';
import { levelOfHour, type Absence, type IndexKind } from '@catkin/core/forecast/outlook';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles, usePalette } from '../../hooks/use-palette';
import { absenceText, airText, indexName } from '../../i18n/air';
import { forecastText } from '../../i18n/forecast';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';

const CHART_HEIGHT_PT = 96;
const LOWEST_BAR_PT = 4;
const AXIS_HOURS = ['00', '06', '12', '18', '24'];
/** The scale reaches at least the top of band 3, so that a calm day looks calm. */
const LEAST_SCALE_TOP: Record<IndexKind, number> = { pollen: 200, pollution: 150 };
/** Pollen spans three orders of magnitude; a square root keeps its low hours readable. */
const SCALE_POWER: Record<IndexKind, number> = { pollen: 0.5, pollution: 1 };

export function HourBars({
  day,
  kind,
  absence,
}: {
  day: DailyForecast;
  kind: IndexKind;
  absence: Absence;
}): ReactElement {
  const styles = useStyles();
  const { bands } = usePalette();
  const dayBand = kind === 'pollen' ? day.pollenIndex : day.pollutionIndex;
  if (dayBand === null) {
    return (
      <View style={styles.absent}>
        <Words ink="secondary">{absenceText[absence]}</Words>
      </View>
    );
  }

  const levels = day.hours.map((hour) => ({ ...hour, ...levelOfHour(hour, kind) }));
  const peak = Math.max(...levels.map(({ value }) => value ?? 0));
  const heightOf = (value: number): number =>
    Math.max(
      LOWEST_BAR_PT,
      CHART_HEIGHT_PT * (value / Math.max(peak, LEAST_SCALE_TOP[kind])) ** SCALE_POWER[kind],
    );
  const stretches = levels
    .filter(({ band }, index) => index === 0 || band !== levels[index - 1]?.band)
    .map(({ time, band }) =>
      forecastText.stretch(time, band === null ? absenceText[absence] : airText.level(kind, band)),
    );

  return (
    <Column gap="xs" accessible role="img" aria-label={`${indexName[kind]}: ${stretches.join('; ')}`}>
      <Words variant="small">
        {forecastText.peak(
          airText.level(kind, dayBand),
          levels.find(({ value }) => value === peak)?.time ?? '',
        )}
      </Words>
      <View style={styles.bars}>
        {levels.map(({ at, value, band }) => (
          <View
            key={at}
            style={[
              styles.bar,
              value !== null &&
                band !== null && { height: heightOf(value), backgroundColor: bands[band].mark },
            ]}
          />
        ))}
      </View>
      <Row spread>
        {AXIS_HOURS.map((hour) => (
          <Words key={hour} variant="caption">
            {hour}
          </Words>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  bars: { marginTop: GAP.xs, height: CHART_HEIGHT_PT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 3 },
  absent: {
    minHeight: CHART_HEIGHT_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.edge,
  },
}));
