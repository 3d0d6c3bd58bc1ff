import type { Outlook } from '@catkin/core/forecast/outlook';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/use-account';
import type { OutlookState } from '../../hooks/use-outlook';
import { airText } from '../../i18n/air';
import { Notice } from '../kit/Notice';
import { Placeholder } from '../kit/Placeholder';

interface WithOutlookProps {
  state: OutlookState;
  placeholder: readonly number[];
  children(outlook: Outlook): ReactElement;
}

/** The loading and unavailable states that every view of the forecast shares. */
export function WithOutlook({ state, placeholder, children }: WithOutlookProps): ReactElement {
  const isOnline = useIsOnline();
  if (state.outlook) return children(state.outlook);
  if (state.isLoading) return <Placeholder heights={placeholder} />;
  const { title, online, offline } = airText.unavailable;
  return (
    <Notice
      icon="cloud-offline-outline"
      title={title}
      body={isOnline ? online : offline}
      onRetry={state.refresh}
    />
  );
}
