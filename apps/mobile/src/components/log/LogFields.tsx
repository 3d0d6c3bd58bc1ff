import { MAX_NOTE_CHARACTERS } from '@catkin/core/diary/log';
import type { ReactElement } from 'react';
import type { LogForm } from '../../hooks/use-log-form';
import { commonText } from '../../i18n/common';
import { logText } from '../../i18n/logging';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { Column } from '../kit/Layout';
import { Problem } from '../kit/Message';
import type { Action } from '../kit/Tappable';
import { Words } from '../kit/Words';
import { PersonChips } from '../shell/PersonSwitch';
import { SymptomGrid } from './SymptomGrid';
import { WhenFields } from './WhenFields';

/** The fields of a log, new or edited. */
export function LogFields({ form, placeName }: { form: LogForm; placeName: string }): ReactElement {
  const { profileId, symptoms, note } = form.values;
  return (
    <Column gap="md">
      <PersonChips
        label={logText.forWhom}
        chosenId={profileId}
        onChoose={(id) => form.change({ profileId: id })}
      />
      <SymptomGrid symptoms={symptoms} onChange={(chosen) => form.change({ symptoms: chosen })} />
      <Words variant="small">{logText.severityKey}</Words>
      <Column gap="xs">
        <Field
          label={logText.note}
          hideLabel
          placeholder={logText.notePrompt}
          value={note}
          onChangeText={(typed) => form.change({ note: typed })}
          limit={MAX_NOTE_CHARACTERS}
          multiline
          numberOfLines={note ? 3 : 1}
          textAlignVertical="top"
        />
        <WhenFields form={form} placeName={placeName} />
      </Column>
    </Column>
  );
}

/** Stays in view while the fields scroll, with the reason why a save was refused. */
export function SaveLogButton({
  form: { fault },
  onPress,
}: {
  form: LogForm;
  onPress: Action;
}): ReactElement {
  return (
    <>
      <Problem text={fault && logText.faults[fault]} />
      <Button label={commonText.save} onPress={onPress} />
    </>
  );
}
