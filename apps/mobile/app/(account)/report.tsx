import type { ReactElement } from 'react';
import { Report } from '../../src/components/report/Report';

export default function ReportRoute(): ReactElement {
  return <Report />;
}
