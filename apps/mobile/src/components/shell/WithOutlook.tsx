import type { Outlook } from '@catkin/core/forecast/outlook';
import type { ReactElement } from 'react';
import { useAccount, useIsOnline } from '../../hooks/use-account';
import type { OutlookState } from '../../hooks/use-outlook';
import { airText } from '../../i18n/air';
import { dateText } from '../../i18n/dates';
import { todayText } from '../../i18n/forecast';
import { Notice } from '../kit/Notice';
import { Placeholder } from '../kit/Placeholder';
import { Words } from '../kit/Words';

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

/** How old the data is, and whose. */
export function DataCredit({ fetchedAt, credit }: Pick<Outlook, 'fetchedAt' | 'credit'>): ReactElement {
  const asOf = dateText.asOf(fetchedAt, useAccount().device.clock);
  return (
    <Words variant="small">{[...(useIsOnline() ? [] : [todayText.offline]), asOf, credit].join(' · ')}</Words>
  );
}
