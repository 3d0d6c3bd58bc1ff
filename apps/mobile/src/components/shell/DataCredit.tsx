import type { ReactElement } from 'react';
import { useAccount, useIsOnline } from '../../hooks/use-account';
import { dateText } from '../../i18n/dates';
import { todayText } from '../../i18n/forecast';
import { refetchShown } from '../../services/remote-data';
import { Glyph } from '../kit/Glyph';
import { TappableLine } from '../kit/TappableLine';
import { Words } from '../kit/Words';

/** How old the data is, and whose. A tap does what pulling down does. */
export function DataCredit({ fetchedAt, credit }: { fetchedAt: string; credit: string }): ReactElement {
  const account = useAccount();
  const offline = useIsOnline() ? [] : [todayText.offline];
  const line = [...offline, dateText.asOf(fetchedAt, account.device.clock), credit].join(' · ');
  return (
    <TappableLine aria-label={todayText.refresh(line)} onPress={() => refetchShown(account)}>
      <Words variant="small">{line}</Words>
      <Glyph name="refresh" size={14} ink="secondary" />
    </TappableLine>
  );
}
