import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles, usePalette } from '../../hooks/use-palette';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type Action } from './Tappable';
import { Words, type Ink } from './Words';

const INKS = { primary: 'onAccent', secondary: 'text', link: 'accent', danger: 'danger' } satisfies Record<
  string,
  Ink
>;

interface ButtonProps {
  label: string;
  /** While what it returns is pending, the button shows that it is busy and ignores presses. */
  onPress: Action;
  kind?: keyof typeof INKS;
  icon?: GlyphName;
  /** Busy because of something that it did not start itself. */
  busy?: boolean;
  /** For a screen reader, when the label alone is not enough. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  spokenLabel,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const ink = INKS[kind];
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function press(): Promise<void> {
    if (isRunning.current || busy) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    isRunning.current = true;
    setIsPending(true);
    await work.finally(() => {
      isRunning.current = false;
      setIsPending(false);
    });
  }

  return (
    <Tappable
      onPress={press}
      aria-label={spokenLabel}
      aria-busy={isPending || busy}
      style={[styles.button, kind !== 'link' && styles.box, styles[kind]]}
    >
      {isPending || busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        icon && <Glyph name={icon} ink={ink} />
      )}
      <Words variant={kind === 'link' ? 'chip' : 'button'} ink={ink} centred>
        {label}
      </Words>
    </Tappable>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  box: { minHeight: 48, borderRadius: RADIUS.control, paddingHorizontal: GAP.lg, paddingVertical: GAP.sm },
  primary: { minHeight: 56, backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.edge },
  danger: { backgroundColor: palette.bands[4].fill },
  link: {},
}));
