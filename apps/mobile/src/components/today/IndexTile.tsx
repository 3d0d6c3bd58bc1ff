import { absenceOf, levelOfHour, type IndexKind, type Outlook } from '@catkin/core/forecast/outlook';
import type { ReactElement } from 'react';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles, usePalette } from '../../hooks/use-palette';
import { absenceText, airText } from '../../i18n/air';
import { todayText } from '../../i18n/forecast';
import { Column, Row } from '../kit/Layout';
import { Meter } from '../kit/Meter';
import { Words } from '../kit/Words';

/** This hour's pollen or pollution index. */
export function IndexTile({ kind, outlook }: { kind: IndexKind; outlook: Outlook }): ReactElement {
  const styles = useStyles();
  const { bands, card } = usePalette();
  const { band } = levelOfHour(outlook.thisHour, kind);
  const title = todayText.now(kind);

  if (band === null) {
    const why = absenceText[absenceOf(outlook, kind)];
    return (
      <Column
        gap="xs"
        accessible
        role="group"
        aria-label={`${title}: ${why}`}
        style={[styles.tile, styles.absent]}
      >
        <Words variant="label" ink="secondary">
          {title}
        </Words>
        <Words ink="secondary">{why}</Words>
      </Column>
    );
  }
  const { mark, fill, ink } = bands[band];
  const words = airText.outOfFive(kind, band);
  return (
    <Column
      gap="xs"
      accessible
      role="group"
      aria-label={`${title}: ${band} ${words}`}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Words variant="label" style={{ color: ink }}>
        {title}
      </Words>
      <Row gap="none" wrap style={styles.reading}>
        <Words variant="figure" style={{ color: ink }}>
          {band}
        </Words>
        <Words variant="small" style={{ color: ink }}>
          {words}
        </Words>
      </Row>
      <Meter filled={band} color={mark} trackColor={card} />
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    padding: GAP.md,
    borderRadius: RADIUS.control,
  },
  absent: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.edge },
  reading: { flexGrow: 1, alignContent: 'flex-start', alignItems: 'baseline', columnGap: GAP.xs },
}));
