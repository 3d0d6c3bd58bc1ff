import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '../../../src/components/shell/TabBar';

export default function FourTabs(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(bar) => <TabBar {...bar} />} />;
}
