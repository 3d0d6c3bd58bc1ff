import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LogEditor } from '../../../../src/components/log/LogEditor';
import { WithLog } from '../../../../src/components/log/WithLog';

export default function EditLogRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLog id={id}>{({ log }) => <LogEditor log={log} />}</WithLog>;
}
