import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/spacing';
import { Row } from '../kit/Layout';
import { Words } from '../kit/Words';

export function Legend({ entries }: { entries: readonly { color: string; label: string }[] }): ReactElement {
  return (
    <Row gap="xs" wrap style={styles.legend}>
      {entries.map(({ color, label }) => (
        <Row key={label} gap="xs" style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Words variant="small">{label}</Words>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: GAP.md },
  entry: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
