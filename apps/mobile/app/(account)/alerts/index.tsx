import type { ReactElement } from 'react';
import { RecentAlerts } from '../../../src/components/alerts/AlertList';
import { BackHeader } from '../../../src/components/kit/Headers';
import { Page } from '../../../src/components/kit/Page';
import { alertText } from '../../../src/i18n/alerts';

export default function RecentAlertsRoute(): ReactElement {
  return (
    <Page header={<BackHeader title={alertText.recent} />}>
      <RecentAlerts />
    </Page>
  );
}
