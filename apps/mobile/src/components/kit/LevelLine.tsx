import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { figure } from '../../i18n/air';
import { Row } from './Layout';
import { Words } from './Words';

/** A name, and at the far end its figure and level, which wrap together. */
export function LevelLine({
  name,
  value,
  children,
}: {
  name: string;
  value: number | null;
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs" wrap spread>
      <Words>{name}</Words>
      <Row style={styles.reading}>
        {value !== null && <Words variant="small">{figure(value)}</Words>}
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ reading: { marginStart: 'auto', flexShrink: 1 } });
