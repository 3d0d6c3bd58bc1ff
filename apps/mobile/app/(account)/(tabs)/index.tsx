import type { ReactElement } from 'react';
import { Today } from '../../../src/components/today/Today';

export default function TodayRoute(): ReactElement {
  return <Today />;
}
