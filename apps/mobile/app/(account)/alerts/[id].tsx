import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { AlertDetail } from '../../../src/components/alerts/AlertDetail';

export default function AlertRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlertDetail id={id} />;
}
