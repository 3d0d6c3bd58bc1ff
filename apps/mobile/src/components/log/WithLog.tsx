import type { LogWithAir } from '@catkin/core/diary/log';
import type { ReactElement } from 'react';
import { useLog } from '../../hooks/use-diary';
import { historyText, logDetailText } from '../../i18n/logging';
import { BackHeader } from '../kit/Headers';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { Placeholder } from '../kit/Placeholder';

/** Stands in for a log's screen while the log loads, and when it is gone. */
export function WithLog({
  id,
  children,
}: {
  id: string;
  children(found: LogWithAir): ReactElement;
}): ReactElement {
  const { data, status, refetch } = useLog(id);
  if (data) return children(data);
  return (
    <Page header={<BackHeader title={logDetailText.untitled} />}>
      {status === 'pending' && <Placeholder heights={[120, 320]} />}
      {status === 'error' && (
        <Notice icon="alert-circle-outline" title={historyText.unreadable} onRetry={refetch} />
      )}
      {status === 'success' && <Notice icon="trash-outline" {...logDetailText.gone} />}
    </Page>
  );
}
