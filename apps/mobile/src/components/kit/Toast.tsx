import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { announce, useOverlays } from '../../store/overlay-store';
import { Tappable } from './Tappable';
import { Words } from './Words';

/** The latest confirmation, just above whatever follows it. */
export function Toast(): ReactElement | null {
  const styles = useStyles();
  const toast = useOverlays((overlays) => overlays.toast);

  if (!toast) return null;
  const { text, undo } = toast;
  return (
    <View>
      <View role="status" style={styles.toast}>
        <Words variant="chip" ink="page" fill style={styles.text}>
          {text}
        </Words>
        {undo && (
          <Tappable onPress={() => undo().then(() => announce(commonText.undone))}>
            <Words variant="chip" ink="page" style={styles.undo}>
              {commonText.undo}
            </Words>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  toast: {
    position: 'absolute',
    bottom: GAP.sm,
    left: GAP.xl,
    right: GAP.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    minHeight: 48,
    paddingHorizontal: GAP.lg,
    borderRadius: RADIUS.control,
    backgroundColor: palette.text,
  },
  text: { paddingVertical: GAP.md },
  undo: { textDecorationLine: 'underline' },
}));
