import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GAP } from '../../constants/spacing';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof GAP | 'none';
  /** Takes the room that is left. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...view }: LayoutProps): ReactElement {
  return <View {...view} style={[styles[gap], fill && styles.fill, style]} />;
}

interface RowProps extends LayoutProps {
  wrap?: boolean;
  /** Pushes its children to both ends. */
  spread?: boolean;
}

export function Row({ gap = 'sm', fill, wrap, spread, style, ...view }: RowProps): ReactElement {
  return (
    <View
      {...view}
      style={[
        styles.row,
        styles[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  none: { gap: 0 },
  xs: { gap: GAP.xs },
  sm: { gap: GAP.sm },
  md: { gap: GAP.md },
  lg: { gap: GAP.lg },
  xl: { gap: GAP.xl },
  xxl: { gap: GAP.xxl },
});
