import type { Alert } from '@catkin/core/alerts/alert';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useArrivedAlerts } from '../../hooks/use-alerts';
import { useLocalDate, useMinute } from '../../hooks/use-now';
import { alertText } from '../../i18n/alerts';
import { dateText } from '../../i18n/dates';
import { Notice } from '../kit/Notice';
import { ActionRow, RowGroup } from '../kit/Rows';
import { Tag } from '../kit/Tag';

function AlertRow({ alert }: { alert: Alert }): ReactElement {
  return (
    <ActionRow
      leading={<Tag look={alert.band} text={String(alert.band)} />}
      label={alertText.summary(alert)}
      detail={`${alert.placeName} · ${alert.advice.title}`}
      onPress={() => router.navigate(`/alerts/${alert.id}`)}
    />
  );
}

export function TodaysAlerts(): ReactElement | null {
  const now = useMinute();
  const alerts = useArrivedAlerts().filter(({ endsAt }) => Date.parse(endsAt) > now);
  if (alerts.length === 0) return null;
  return (
    <RowGroup heading={alertText.today}>
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </RowGroup>
  );
}

export function RecentAlerts(): ReactElement {
  const alerts = useArrivedAlerts();
  const today = useLocalDate();
  if (alerts.length === 0) return <Notice icon="notifications-outline" {...alertText.none} />;
  return (
    <>
      {[...new Set(alerts.map(({ date }) => date))].map((date) => (
        <RowGroup key={date} heading={dateText.relative(date, today)}>
          {alerts
            .filter((alert) => alert.date === date)
            .map((alert) => (
              <AlertRow key={alert.id} alert={alert} />
            ))}
        </RowGroup>
      ))}
    </>
  );
}
