import type { Profile } from '@catkin/core/account/account';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { usePersonForm } from '../../hooks/use-person-form';
import { commonText } from '../../i18n/common';
import { profileText } from '../../i18n/settings';
import { removePerson } from '../../services/household';
import { announce } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { Question } from '../kit/Dialog';
import { DiscardQuestion } from '../kit/DiscardQuestion';
import { BackHeader, goBack } from '../kit/Headers';
import { Page } from '../kit/Page';
import { Words } from '../kit/Words';
import { PersonFields } from './PersonFields';

/** Adds a person, or changes the one given. */
export function PersonEditor({ profile }: { profile?: Profile }): ReactElement {
  const account = useAccount();
  const { profiles } = useFamily();
  const form = usePersonForm(profile);
  const guard = useLeaveGuard(form.isDirty);
  const [isAsking, setIsAsking] = useState(false);

  function finish(message: string): void {
    guard.release();
    goBack();
    announce(message);
  }
  async function save(): Promise<void> {
    const saved = await form.save();
    if (saved) finish(profileText.saved(saved.name));
  }

  return (
    <Page
      header={<BackHeader title={profile?.name ?? profileText.addTitle} />}
      footer={<Button label={profile ? commonText.save : profileText.add} onPress={save} />}
    >
      <PersonFields form={form} onSubmit={save} autoFocus={!profile} />
      {profile && profiles.length > 1 && (
        <Button kind="danger" label={profileText.remove} onPress={() => setIsAsking(true)} />
      )}
      {profile && profiles.length === 1 && <Words variant="small">{profileText.onlyPerson}</Words>}
      {profile && isAsking && (
        <Question
          text={{ ...profileText.removeAsk, title: profileText.removeAsk.title(profile.name) }}
          onConfirm={() =>
            removePerson(account, profile.id).then(() => finish(profileText.removed(profile.name)))
          }
          onClose={() => setIsAsking(false)}
        />
      )}
      <DiscardQuestion guard={guard} />
    </Page>
  );
}
