import { DEFAULT_SEVERITY, SEVERITIES, SYMPTOM_TYPES } from '@catkin/core/diary/symptoms';
import type { Severity, Symptom, SymptomType } from '@catkin/core/diary/symptoms';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { logText } from '../../i18n/logging';
import { symptomChipName } from '../../i18n/symptoms';
import { Glyph } from '../kit/Glyph';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

/** Past this text size, a symptom's name needs the whole width. */
const ONE_COLUMN_FONT_SCALE = 1.4;

interface SymptomChipProps {
  type: SymptomType;
  /** Null while it is not chosen. */
  severity: Severity | null;
  onChange(severity: Severity | null): void;
}

function SymptomChip({ type, severity, onChange }: SymptomChipProps): ReactElement {
  const styles = useStyles();
  const isChosen = severity !== null;
  const isWide = useWindowDimensions().fontScale > ONE_COLUMN_FONT_SCALE;
  return (
    <View style={[styles.chip, isChosen && styles.chosen, isWide && styles.wide]}>
      <Tappable
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => onChange(isChosen ? null : DEFAULT_SEVERITY)}
        style={styles.name}
      >
        {isChosen && <Glyph name="checkmark-circle" size={16} ink="accent" />}
        <Words variant="chip" fill>
          {symptomChipName[type]}
        </Words>
      </Tappable>
      {isChosen && (
        <View role="radiogroup" aria-label={logText.severityOf(type)} style={styles.severities}>
          {SEVERITIES.map((each) => (
            <Tappable
              key={each}
              role="radio"
              aria-checked={each === severity}
              aria-label={logText.severity(each)}
              onPress={() => onChange(each)}
              style={[styles.severity, each === severity && styles.current]}
            >
              <Words variant="chip" ink={each === severity ? 'onAccent' : 'text'} centred>
                {each}
              </Words>
            </Tappable>
          ))}
        </View>
      )}
    </View>
  );
}

export function SymptomGrid({
  symptoms,
  onChange,
}: {
  symptoms: readonly Symptom[];
  onChange(symptoms: Symptom[]): void;
}): ReactElement {
  return (
    <View style={useStyles().grid}>
      {SYMPTOM_TYPES.map((type) => (
        <SymptomChip
          key={type}
          type={type}
          severity={symptoms.find((symptom) => symptom.type === type)?.severity ?? null}
          onChange={(severity) =>
            onChange([
              ...symptoms.filter((symptom) => symptom.type !== type),
              ...(severity ? [{ type, severity }] : []),
            ])
          }
        />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  chip: {
    flexBasis: '45%',
    flexGrow: 1,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  wide: { flexBasis: '100%' },
  chosen: { borderColor: palette.accent, backgroundColor: palette.tint },
  name: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    minHeight: 50,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
  },
  severities: { flexDirection: 'row', paddingHorizontal: 1, paddingBottom: 1 },
  severity: {
    flex: 1,
    minHeight: 48,
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: palette.tint,
    backgroundColor: palette.card,
  },
  current: { backgroundColor: palette.accent },
}));
