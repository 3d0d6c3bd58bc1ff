import type { ReactElement, ReactNode } from 'react';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { Tappable, type Action } from './Tappable';
import { Words } from './Words';

interface ChipProps {
  label: string;
  onPress: Action;
  spokenLabel?: string;
  leading?: ReactNode;
  /** Given, it makes the chip one of a choice rather than a button. */
  selected?: boolean;
  /** Shares out the room that is left in its row. */
  fill?: boolean;
}

export function Chip({ label, onPress, spokenLabel, leading, selected, fill }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, fill && styles.fill]}
    >
      {leading}
      <Words variant="chip">{label}</Words>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    maxWidth: '100%',
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  fill: { flexGrow: 1 },
  selected: {
    backgroundColor: palette.tint,
    borderColor: palette.accent,
    borderWidth: 2,
    paddingHorizontal: GAP.md - 1,
  },
}));
