import type { ReactElement } from 'react';
import { HistoryList } from '../../../src/components/history/HistoryList';
import { TabHeader } from '../../../src/components/kit/Headers';
import { Page } from '../../../src/components/kit/Page';
import { PersonSwitch } from '../../../src/components/shell/PersonSwitch';
import { useSelectedProfile } from '../../../src/hooks/use-family';
import { historyText } from '../../../src/i18n/logging';

export default function HistoryRoute(): ReactElement {
  const profile = useSelectedProfile();
  const header = (
    <TabHeader title={historyText.title}>
      <PersonSwitch />
    </TabHeader>
  );
  return (
    <Page inTabs isList header={header}>
      <HistoryList key={profile.id} profile={profile} />
    </Page>
  );
}
