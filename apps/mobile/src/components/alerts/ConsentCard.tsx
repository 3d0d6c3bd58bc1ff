import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useNotificationConsent } from '../../hooks/use-alerts';
import { alertSettingsText } from '../../i18n/alerts';
import { Button } from '../kit/Button';
import { Card } from '../kit/Card';
import { Words } from '../kit/Words';

/** Explains a missing notification permission, and leads to where it is given. */
export function ConsentCard(): ReactElement | null {
  const { notifications } = useAccount().device;
  const { consent, request } = useNotificationConsent();
  if (!consent || consent === 'granted') return null;
  const { title, body, action } = alertSettingsText.permission[consent];
  return (
    <Card tinted title={title}>
      <Words>{body}</Words>
      <Button
        kind="secondary"
        label={action}
        onPress={() => (consent === 'denied' ? notifications.openSystemSettings() : request())}
      />
    </Card>
  );
}
