import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LogDetail } from '../../../../src/components/log/LogDetail';
import { WithLog } from '../../../../src/components/log/WithLog';

export default function LogRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLog id={id}>{(found) => <LogDetail {...found} />}</WithLog>;
}
