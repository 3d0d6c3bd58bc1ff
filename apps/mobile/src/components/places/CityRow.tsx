import type { CityToday } from '@catkin/core/place/location';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, MIN_TAP_PT, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { placeText } from '../../i18n/places';
import { Glyph } from '../kit/Glyph';
import { Row } from '../kit/Layout';
import { LevelTag } from '../kit/LevelTag';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

export interface CityActions {
  onChoose(city: CityToday): unknown;
  /** Without it, rows have no star. */
  onStar?(city: CityToday): unknown;
}

interface CityRowProps extends CityActions {
  city: CityToday;
  isSaved: boolean;
  hasIndexes: boolean;
}

export const CityRow = memo(function CityRow({
  city,
  isSaved,
  hasIndexes,
  onChoose,
  onStar,
}: CityRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Tappable onPress={() => onChoose(city)} style={styles.row}>
        <Words variant="strong" style={styles.name}>
          {city.name} <Words variant="small">{city.country}</Words>
        </Words>
        {hasIndexes && (
          <Row gap="xs" wrap>
            {city.pollenIndex !== null && <LevelTag named kind="pollen" band={city.pollenIndex} />}
            <LevelTag named kind="pollution" band={city.pollutionIndex} absence="noForecast" />
          </Row>
        )}
      </Tappable>
      {onStar && (
        <Tappable
          role="checkbox"
          aria-checked={isSaved}
          aria-label={placeText.star(city)}
          onPress={() => onStar(city)}
          style={styles.star}
        >
          <Glyph name={isSaved ? 'star' : 'star-outline'} ink={isSaved ? 'accent' : 'secondary'} />
        </Tappable>
      )}
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  row: {
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  name: { marginEnd: MIN_TAP_PT - GAP.md },
  star: { position: 'absolute', top: 2, end: GAP.xs, alignItems: 'center' },
}));
