import type { Alert } from '@catkin/core/alerts/alert';
import { planDelivery, type AlertNotice } from '@catkin/core/alerts/delivery';
import { isFeedDataUsable } from '@catkin/core/forecast/outlook';
import { momentOn, type Clock } from '@catkin/core/time/local-time';
import { Mutex } from 'async-mutex';
import { readHousehold } from '../db/household-queries';
import { alertText } from '../i18n/alerts';
import type { AlertMessage } from '../platform/notifications';
import type { AccountContext } from './account-context';

/** Names the place, the cause and one thing to do. One scheduled days ahead also says when it was forecast. */
export function wordNotice(notice: AlertNotice, clock: Clock): AlertMessage {
  const [alert] = notice.alerts;
  const forecastOn = momentOn(clock, Date.parse(alert.forecastAt)).localDate;
  const isFromDaysAgo = !isFeedDataUsable(alert.forecastAt, notice.showAt);
  return {
    ...notice,
    title: alertText.title(alert),
    body: alertText.body(alert, isFromDaysAgo ? forecastOn : null),
  };
}

/** Turns the backend's alerts into local notifications, so that they arrive though the app is not opened. */
export class AlertDelivery {
  private readonly turn = new Mutex();
  private isStopped = false;

  constructor(private readonly context: AccountContext) {}

  async refresh(): Promise<void> {
    const { alerts } = await this.context.call<{ alerts: Alert[] }>('GET /alerts');
    await this.arrange(alerts);
  }

  /** Without `raised`, applies changed settings or permission to the alerts already held, which works offline. */
  arrange(raised?: readonly Alert[]): Promise<void> {
    const { db, memory, device } = this.context;
    const { clock, notifications } = device;
    return this.turn.runExclusive(async () => {
      if (this.isStopped) return;
      const settings = (await readHousehold(db)).alertSettings;
      const mayNotify = (await notifications.permission()) === 'granted';
      const held = memory.get('alerts');
      const plan = planDelivery(raised ?? held.map(({ alert }) => alert), held, {
        settings,
        mayNotify,
        clock,
      });
      await notifications.scheduleAlerts(plan.notices.map((notice) => wordNotice(notice, clock)));
      await memory.set('alerts', plan.held);
    });
  }

  /** Makes sure that the alerts of a tapped notification are in the list. */
  keep(alerts: readonly Alert[]): Promise<void> {
    const { memory, device } = this.context;
    return this.turn.runExclusive(() =>
      memory.update('alerts', (held) => [
        ...held,
        ...alerts
          .filter(({ id }) => !held.some(({ alert }) => alert.id === id))
          .map((alert) => ({ alert, showAt: device.clock.now() })),
      ]),
    );
  }

  /** Once it resolves, nothing more is scheduled. */
  stop(): Promise<void> {
    this.isStopped = true;
    return this.turn.waitForUnlock();
  }
}
