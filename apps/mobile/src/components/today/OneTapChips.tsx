import type { Profile } from '@catkin/core/account/account';
import { DEFAULT_SEVERITY, type SymptomType } from '@catkin/core/diary/symptoms';
import { useState, type ReactElement } from 'react';
import { MIN_TAP_PT } from '../../constants/spacing';
import { useAccount } from '../../hooks/use-account';
import { useUsualSymptoms } from '../../hooks/use-diary';
import { confirmWithHaptic, useLogConfirmation } from '../../hooks/use-log-confirmation';
import { oneTapText } from '../../i18n/logging';
import { symptomName } from '../../i18n/symptoms';
import type { Undo } from '../../services/logging';
import { markFeelingFine, tapSymptom } from '../../services/one-tap';
import { announce, useOverlays } from '../../store/overlay-store';
import { CardHeading } from '../kit/Card';
import { Chip } from '../kit/Chip';
import { Glyph } from '../kit/Glyph';
import { Column, Row } from '../kit/Layout';

export function OneTapChips({ profile }: { profile: Profile }): ReactElement {
  const account = useAccount();
  const confirm = useLogConfirmation();
  const usual = useUsualSymptoms(profile);
  const [undos] = useState(() => new Map<SymptomType, Undo>());
  const { id, name } = profile;

  async function tap(type: SymptomType): Promise<void> {
    const undo = await tapSymptom(account, id, type);
    if (undo) {
      undos.set(type, undo);
      return confirm({ profileId: id, symptoms: [{ type, severity: DEFAULT_SEVERITY }], moment: null }, undo);
    }
    // A double tap leaves the first tap's confirmation, and its Undo, in place.
    const isStillConfirming = undos.has(type) && useOverlays.getState().toast?.undo === undos.get(type);
    if (!isStillConfirming) announce(oneTapText.already(type, name));
  }

  async function feelFine(): Promise<void> {
    const undo = await markFeelingFine(account, id);
    if (undo) confirmWithHaptic(oneTapText.markedClear(name), undo);
    else announce(oneTapText.hasLogToday(name));
  }

  return (
    <Column>
      <CardHeading title={oneTapText.question(name)} aside={oneTapText.hint} />
      <Row wrap style={{ minHeight: MIN_TAP_PT }}>
        {usual?.map((type) => (
          <Chip
            fill
            key={type}
            label={symptomName[type]}
            spokenLabel={oneTapText.action(type, name)}
            onPress={() => tap(type)}
          />
        ))}
        {usual && (
          <Chip
            fill
            label={oneTapText.feelingFine}
            spokenLabel={oneTapText.fineAction(name)}
            leading={<Glyph name="happy-outline" size={18} ink="accent" />}
            onPress={feelFine}
          />
        )}
      </Row>
    </Column>
  );
}
