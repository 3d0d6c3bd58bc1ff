import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/spacing';
import { useAccount, useIsOnline } from '../../hooks/use-account';
import { dateText } from '../../i18n/dates';
import { todayText } from '../../i18n/forecast';
import { refetchShown } from '../../services/remote-data';
import { Glyph } from '../kit/Glyph';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

/** How old the data is, and whose. A tap does what pulling down does. */
export function DataCredit({ fetchedAt, credit }: { fetchedAt: string; credit: string }): ReactElement {
  const account = useAccount();
  const offline = useIsOnline() ? [] : [todayText.offline];
  const line = [...offline, dateText.asOf(fetchedAt, account.device.clock), credit].join(' · ');
  return (
    <Tappable aria-label={todayText.refresh(line)} onPress={() => refetchShown(account)} style={styles.line}>
      <Words variant="small">{line}</Words>
      <Glyph name="refresh" size={14} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // The tap target is taller than the line that it takes up.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: GAP.xs,
    maxWidth: '100%',
    marginVertical: -GAP.sm,
  },
});
