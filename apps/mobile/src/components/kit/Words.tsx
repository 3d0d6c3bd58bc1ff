import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE_SCALE } from '../../constants/type-scale';
import { paletteStyles } from '../../hooks/use-palette';

export type Ink = 'text' | 'secondary' | 'accent' | 'onAccent' | 'danger' | 'page';

interface WordsProps extends TextProps {
  variant?: keyof typeof TYPE_SCALE;
  ink?: Ink;
  /** Makes it a heading of the screen (1) or of a part of it (2). */
  level?: 1 | 2;
  /** Takes the room that is left in a row. */
  fill?: boolean;
  centred?: boolean;
}

const MAX_TEXT_SCALE = 2;

export function Words({
  variant = 'body',
  ink,
  level,
  fill,
  centred,
  style,
  ...text
}: WordsProps): ReactElement {
  const inks = useInks();
  const isAside = variant === 'small' || variant === 'caption';
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      role={level && 'heading'}
      aria-level={level}
      {...text}
      style={[
        styles[variant],
        inks[ink ?? (isAside ? 'secondary' : 'text')],
        styles.wraps,
        fill && styles.fill,
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  wraps: { flexShrink: 1, minWidth: 0 },
  fill: { flex: 1 },
  centred: { textAlign: 'center' },
});

const useInks = paletteStyles(({ text, secondary, accent, onAccent, danger, page }) => ({
  text: { color: text },
  secondary: { color: secondary },
  accent: { color: accent },
  onAccent: { color: onAccent },
  danger: { color: danger },
  page: { color: page },
}));
