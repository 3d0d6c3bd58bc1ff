import { characterCount } from '@catkin/core/text/characters';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { FONT } from '../../constants/type-scale';
import { paletteStyles, usePalette } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { Column } from './Layout';
import { Problem } from './Message';
import { Words } from './Words';

/** The count shows from this share of the limit on. */
const NEAR_LIMIT = 0.8;

interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose placeholder already says what it is. */
  hideLabel?: boolean;
  value: string;
  error?: string;
  /** In characters. Text past it is kept and refused, never cut off. */
  limit?: number;
}

export function Field({
  label,
  hideLabel,
  error,
  limit = Infinity,
  style,
  ...input
}: FieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const used = characterCount(input.value.trim());
  return (
    <Column gap="xs">
      {hideLabel ? null : (
        <Words variant="label" aria-hidden>
          {label}
        </Words>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        {...input}
        style={[styles.input, !!error && styles.invalid, style]}
      />
      {used >= limit * NEAR_LIMIT && (
        <Words variant="caption" ink={used > limit ? 'danger' : 'secondary'}>
          {commonText.characters(used, limit)}
        </Words>
      )}
      <Problem text={error} />
    </Column>
  );
}

/** For a time of day, however the user spells it. */
export function TimeInput(field: FieldProps): ReactElement {
  return (
    <Field
      hideLabel
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      enterKeyHint="done"
      style={useStyles().time}
      {...field}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  input: {
    minHeight: 48,
    padding: GAP.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    outlineColor: palette.accent,
    backgroundColor: palette.card,
    color: palette.text,
    fontFamily: FONT.regular,
    fontSize: 16,
  },
  time: { textAlign: 'center', fontFamily: FONT.semibold },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
}));
