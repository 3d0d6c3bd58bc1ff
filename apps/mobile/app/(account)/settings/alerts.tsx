import type { ReactElement } from 'react';
import { AlertControls } from '../../../src/components/alerts/AlertControls';
import { ConsentCard } from '../../../src/components/alerts/ConsentCard';
import { ReminderControls } from '../../../src/components/alerts/ReminderControls';
import { BackHeader } from '../../../src/components/kit/Headers';
import { Page } from '../../../src/components/kit/Page';
import { alertSettingsText } from '../../../src/i18n/alerts';

export default function AlertsAndRemindersRoute(): ReactElement {
  return (
    <Page header={<BackHeader title={alertSettingsText.title} />}>
      <ConsentCard />
      <ReminderControls />
      <AlertControls />
    </Page>
  );
}
