import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { Words } from './Words';

/** The first character of a name, or a rank, in a circle. */
export function Disc({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().disc} aria-hidden>
      <Words variant="label" ink="onAccent" allowFontScaling={false}>
        {Array.from(text)[0]?.toUpperCase()}
      </Words>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  disc: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
