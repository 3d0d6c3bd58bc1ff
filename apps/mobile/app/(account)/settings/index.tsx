import type { ReactElement } from 'react';
import { BackHeader } from '../../../src/components/kit/Headers';
import { Page } from '../../../src/components/kit/Page';
import { SettingsList } from '../../../src/components/settings/SettingsList';
import { settingsText } from '../../../src/i18n/settings';

export default function SettingsRoute(): ReactElement {
  return (
    <Page header={<BackHeader title={settingsText.title} />}>
      <SettingsList />
    </Page>
  );
}
