import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { commonText } from '../i18n/common';
import type { NotificationTap } from '../platform/notifications';
import { removeLog } from '../services/logging';
import { logFromReminder } from '../services/reminders';
import { announce, openQuickLog } from '../store/overlay-store';
import { useAccount } from './use-account';
import { useLogConfirmation } from './use-log-confirmation';

/** Listens only once the database is open; the tap that launched the app waits until then. */
export function useNotificationTaps(): void {
  const account = useAccount();
  const confirm = useLogConfirmation();

  const handle = useEffectEvent(async (tap: NotificationTap): Promise<void> => {
    if (tap.kind === 'reminder') return openQuickLog();
    if (tap.kind === 'alert') {
      await account.alerts.keep(tap.alerts);
      return router.navigate(`/alerts/${tap.alerts[0]?.id ?? ''}`);
    }
    const log = await logFromReminder(account, tap).catch((error: unknown) => {
      announce(commonText.notStored);
      throw error;
    });
    if (log === 'nothingToRepeat') openQuickLog();
    if (typeof log === 'string') return;
    account.selection.setState({ profileId: log.profileId });
    confirm({ profileId: log.profileId, symptoms: log.entries, moment: log }, () =>
      removeLog(account, log.id),
    );
  });

  useEffect(() => account.device.notifications.onAction((tap) => handle(tap)), [account]);
}
