import type { Band } from '@catkin/core/air/bands';
import type { ReactElement } from 'react';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles, usePalette } from '../../hooks/use-palette';
import { Words, type Ink } from './Words';

const INKS = { solid: 'onAccent', tint: 'accent', absent: 'secondary' } satisfies Record<string, Ink>;

/** A short label on a coloured ground, or in a dashed outline for what is missing or unsure. */
export function Tag({ text, look }: { text: string; look: keyof typeof INKS | Band }): ReactElement {
  const styles = useStyles();
  const { bands } = usePalette();
  if (typeof look === 'number') {
    const { fill, ink } = bands[look];
    return (
      <Words variant="tag" style={[styles.tag, { backgroundColor: fill, color: ink }]}>
        {text}
      </Words>
    );
  }
  return (
    <Words
      variant={look === 'absent' ? 'caption' : 'tag'}
      ink={INKS[look]}
      style={[styles.tag, styles[look]]}
    >
      {text}
    </Words>
  );
}

const useStyles = paletteStyles((palette) => ({
  tag: { borderRadius: RADIUS.tag, paddingHorizontal: GAP.sm, paddingVertical: GAP.xs, overflow: 'hidden' },
  solid: { backgroundColor: palette.accent },
  tint: { backgroundColor: palette.tint },
  absent: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.edge, paddingVertical: GAP.xs - 1 },
}));
