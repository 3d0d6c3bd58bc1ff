import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/spacing';
import { Tappable } from './Tappable';

/** A line of small text whose tap target is taller than the room that it takes up. */
export function TappableLine({ style, ...tappable }: ComponentProps<typeof Tappable>): ReactElement {
  return <Tappable {...tappable} style={[styles.line, style]} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: GAP.xs,
    maxWidth: '100%',
    marginVertical: -GAP.sm,
  },
});
