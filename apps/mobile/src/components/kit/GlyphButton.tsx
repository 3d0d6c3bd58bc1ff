import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable, type Action } from './Tappable';

interface GlyphButtonProps {
  icon: GlyphName;
  label: string;
  onPress: Action;
  disabled?: boolean;
  /** Lines the icon itself up with that edge of the content, while its tap target reaches beyond. */
  edge?: 'start' | 'end';
}

export function GlyphButton({ icon, label, onPress, disabled, edge }: GlyphButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, edge && styles[edge], disabled && styles.disabled]}
    >
      <Glyph name={icon} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  start: { marginStart: -12 },
  end: { marginEnd: -10 },
  disabled: { opacity: 0.3 },
});
