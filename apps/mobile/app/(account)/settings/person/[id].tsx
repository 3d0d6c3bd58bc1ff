import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHeader } from '../../../../src/components/kit/Headers';
import { Notice } from '../../../../src/components/kit/Notice';
import { Page } from '../../../../src/components/kit/Page';
import { PersonEditor } from '../../../../src/components/settings/PersonEditor';
import { useFamily } from '../../../../src/hooks/use-family';
import { profileText, settingsText } from '../../../../src/i18n/settings';

export default function PersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useFamily().profiles.find((each) => each.id === id);
  if (profile) return <PersonEditor profile={profile} />;
  return (
    <Page header={<BackHeader title={settingsText.people} />}>
      <Notice icon="person-outline" {...profileText.gone} />
    </Page>
  );
}
