import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { Column } from './Layout';

/** The outline of cards that are still loading. It does not move, which suits people who ask for less motion too. */
export function Placeholder({ heights }: { heights: readonly number[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={commonText.loading}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: palette.hairline, opacity: 0.55 },
}));
