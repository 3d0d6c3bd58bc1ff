import type { Profile } from '@catkin/core/account/account';
import { profileFormSchema } from '@catkin/core/api/requests';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { storeProfile, type ProfileFields } from '../services/household';
import { useAccount } from './use-account';

export interface PersonForm {
  control: Control<ProfileFields>;
  isDirty: boolean;
  /** Resolves with what was saved, or null if the form shows an error. */
  save(): Promise<ProfileFields | null>;
}

/** For a new person, unless one is given. */
export function usePersonForm(profile?: Profile): PersonForm {
  const account = useAccount();
  const [id] = useState(() => profile?.id ?? account.device.newId());
  const { control, handleSubmit, formState } = useForm<ProfileFields>({
    resolver: yupResolver(profileFormSchema),
    defaultValues: { name: profile?.name ?? '', hasAsthma: profile?.hasAsthma ?? false },
  });
  return {
    control,
    isDirty: formState.isDirty,
    async save() {
      let saved: ProfileFields | null = null;
      await handleSubmit(async (fields) => {
        await storeProfile(account, id, fields);
        saved = fields;
      })();
      return saved;
    },
  };
}
