import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface SegmentedProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  /** Spreads the options over the whole width. */
  fill?: boolean;
  nameOf(option: NoInfer<Value>): string;
  onChange(option: NoInfer<Value>): unknown;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  nameOf,
  onChange,
  fill,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Tappable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, fill && styles.fill, option === value && styles.chosen]}
        >
          <Words variant={option === value ? 'label' : 'small'} ink="text" centred>
            {nameOf(option)}
          </Words>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: palette.hairline,
    borderRadius: RADIUS.control,
    maxWidth: '100%',
  },
  segment: {
    flexShrink: 1,
    paddingHorizontal: GAP.sm,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: palette.hairline,
  },
  fill: { flexGrow: 1 },
  chosen: { backgroundColor: palette.card },
}));
