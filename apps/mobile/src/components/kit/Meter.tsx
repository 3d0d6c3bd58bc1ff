import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/spacing';
import { usePalette } from '../../hooks/use-palette';

interface MeterProps {
  filled: number;
  steps?: number;
  color: string;
  /** The empty steps; a hairline unless given. */
  trackColor?: string;
}

/** Steps that fill from the left. It repeats a figure beside it, so screen readers pass it over. */
export function Meter({ filled, steps = 5, color, trackColor }: MeterProps): ReactElement {
  const { hairline } = usePalette();
  return (
    <View style={styles.meter} aria-hidden>
      {Array.from({ length: steps }, (_, step) => (
        <View
          key={step}
          style={[styles.step, { backgroundColor: step < filled ? color : (trackColor ?? hairline) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: 3 },
  step: { flex: 1, height: 6, borderRadius: RADIUS.round },
});
