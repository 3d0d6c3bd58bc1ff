import { DAY_MS } from '../time/instants';
import { daysApart, localTimeAt, type Clock } from '../time/local-time';
import { ALERT_TIME, ALERTS_KEPT_DAYS, isWanted, type Alert } from './alert';
import { ALERT_TYPES, type AlertSetting } from './settings';

const NIGHT_STARTS = '22:00';

/** An alert on the phone. Once `showAt` has passed, the system has shown it, with the app running or not. */
export interface HeldAlert {
  alert: Alert;
  /** Null when no notification is arranged for it. */
  showAt: number | null;
}

/** One notification: a pollen alert, or the pollution and air-quality alerts that fall due together. */
export interface AlertNotice {
  id: string;
  alerts: [Alert, ...Alert[]];
  showAt: number;
  silent: boolean;
}

export interface DeliveryPlan {
  /** What the phone holds from now on. */
  held: HeldAlert[];
  /** The notifications that replace all those still pending. */
  notices: AlertNotice[];
}

type DueAlert = HeldAlert & { showAt: number };

function groupIntoNotices(due: readonly DueAlert[], clock: Clock): AlertNotice[] {
  const notices = new Map<string, AlertNotice>();
  // The pollution alert leads a shared notice, since it names the pollutant.
  const named = [...due].sort((a, b) => Number(a.alert.type === 'aqi') - Number(b.alert.type === 'aqi'));
  for (const { alert, showAt } of named) {
    const group = [alert.date, alert.type === 'pollen', showAt].join();
    const time = localTimeAt(showAt, clock.offsetAt(showAt));
    const silent = time >= NIGHT_STARTS || time < ALERT_TIME;
    const shared = notices.get(group);
    if (shared) shared.alerts.push(alert);
    else notices.set(group, { id: alert.id, alerts: [alert], showAt, silent });
  }
  return [...notices.values()];
}

/** Works the backend's alerts into those that the phone holds, so that each is shown once. */
export function planDelivery(
  raised: readonly Alert[],
  held: readonly HeldAlert[],
  { settings, mayNotify, clock }: { settings: readonly AlertSetting[]; mayNotify: boolean; clock: Clock },
): DeliveryPlan {
  const now = clock.now();
  const latest = new Map(raised.map((alert) => [alert.id, alert]));
  const shown = held
    .filter(({ showAt }) => showAt !== null && showAt <= now)
    .map(({ alert, showAt }) => ({ alert: latest.get(alert.id) ?? alert, showAt }));
  for (const { alert } of shown) latest.delete(alert.id);

  const listedOnly: HeldAlert[] = [];
  const due: DueAlert[] = [];
  for (const alert of latest.values()) {
    const notifies = mayNotify && Date.parse(alert.endsAt) > now && isWanted(alert, settings);
    if (notifies) due.push({ alert, showAt: Math.max(Date.parse(alert.notifyAt), now) });
    else listedOnly.push({ alert, showAt: null });
  }
  const isRecent = ({ alert }: HeldAlert): boolean =>
    now - Date.parse(alert.endsAt) < ALERTS_KEPT_DAYS * DAY_MS;
  return { held: [...shown, ...listedOnly, ...due].filter(isRecent), notices: groupIntoNotices(due, clock) };
}

/** The alerts whose time has come, newest first. */
export function arrivedAlerts(held: readonly HeldAlert[], now: number): Alert[] {
  return held
    .filter(({ alert, showAt }) => (showAt ?? Date.parse(alert.notifyAt)) <= now)
    .map(({ alert }) => alert)
    .sort((a, b) => daysApart(a.date, b.date) || ALERT_TYPES.indexOf(a.type) - ALERT_TYPES.indexOf(b.type));
}
