import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { Column } from './Layout';

/** The outline of cards that are still loading. It does not move, which suits people who ask for less motion too. */
export function Placeholder({ heights }: { heights: readonly number[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={commonText.loading}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.card, { height }]}>
          <View style={[styles.line, styles.heading]} />
          <View style={[styles.line, styles.rest]} />
        </View>
      ))}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    gap: GAP.md,
    padding: GAP.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  line: { borderRadius: RADIUS.tag, backgroundColor: palette.hairline },
  heading: { width: '60%', height: GAP.lg },
  rest: { flex: 1, opacity: 0.5 },
}));
