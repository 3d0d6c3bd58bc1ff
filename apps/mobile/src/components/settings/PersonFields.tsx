import { MAX_NAME_CHARACTERS } from '@catkin/core/account/account';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { PersonForm } from '../../hooks/use-person-form';
import { profileText } from '../../i18n/settings';
import { Field } from '../kit/Field';
import { RowGroup, SwitchRow } from '../kit/Rows';
import { perform, type Action } from '../kit/Tappable';

interface PersonFieldsProps {
  form: PersonForm;
  onSubmit: Action;
  autoFocus: boolean;
}

export function PersonFields({ form: { control }, onSubmit, autoFocus }: PersonFieldsProps): ReactElement {
  const { field: name, fieldState } = useController({ control, name: 'name' });
  const { field: asthma } = useController({ control, name: 'hasAsthma' });
  return (
    <>
      <Field
        label={profileText.name}
        value={name.value}
        onChangeText={name.onChange}
        error={fieldState.error?.message}
        limit={MAX_NAME_CHARACTERS}
        autoCapitalize="words"
        autoFocus={autoFocus}
        enterKeyHint="done"
        onSubmitEditing={() => void perform(onSubmit)}
      />
      <RowGroup>
        <SwitchRow
          label={profileText.asthma}
          detail={profileText.asthmaHint}
          value={asthma.value}
          onChange={asthma.onChange}
        />
      </RowGroup>
    </>
  );
}
