import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { TabBar } from '../../../src/components/shell/TabBar';
import { TriggerContext, useTriggerFromReport } from '../../../src/hooks/use-personal-trigger';

function WithTrigger({ children }: { children: ReactNode }): ReactElement {
  return <TriggerContext value={useTriggerFromReport()}>{children}</TriggerContext>;
}

export default function FourTabs(): ReactElement {
  return (
    <WithTrigger>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />} />
    </WithTrigger>
  );
}
