import { momentOfWallClock, momentOn, shiftDate, type Clock } from '@catkin/core/time/local-time';
import { notificationText } from '@catkin/mobile/src/i18n/notifications';
import type {
  AlertMessage,
  NotificationConsent,
  NotificationService,
  NotificationTap,
} from '@catkin/mobile/src/platform/notifications';

export interface ShownNotification {
  title: string;
  body: string;
  shownAt: number;
  silent: boolean;
  tap: NotificationTap;
  /** The reminder's "Log symptoms" button. */
  action?: NotificationTap;
}

/** What an operating system keeps for an app, running or not. */
export interface NotificationCentre {
  consent: NotificationConsent;
  reminder: { time: string; since: number } | null;
  pending: AlertMessage[];
  shown: ShownNotification[];
}

/** Stands in for the system's notifications. Nothing falls due until `deliverDue` is called. */
export class LocalNotifications implements NotificationService {
  /** How the user answers the permission prompt. */
  answer: NotificationConsent = 'granted';
  private listener: ((tap: NotificationTap) => Promise<void>) | undefined;
  private launchTap: NotificationTap | undefined;

  constructor(
    private readonly clock: Clock,
    public centre: NotificationCentre = { consent: 'undetermined', reminder: null, pending: [], shown: [] },
    private readonly onChange?: (centre: NotificationCentre) => void,
  ) {}

  async permission(): Promise<NotificationConsent> {
    return this.centre.consent;
  }

  async requestPermission(): Promise<NotificationConsent> {
    if (this.centre.consent === 'undetermined') this.update({ consent: this.answer });
    return this.centre.consent;
  }

  /** As if the user had gone there and allowed them. */
  async openSystemSettings(): Promise<void> {
    this.update({ consent: 'granted' });
  }

  /** The local reminder always has its button. */
  async registerAction(): Promise<void> {}

  async scheduleDaily(time: string): Promise<void> {
    this.deliverDue();
    this.update({ reminder: { time, since: this.clock.now() } });
  }

  async cancel(): Promise<void> {
    this.deliverDue();
    this.update({ reminder: null });
  }

  async scheduleAlerts(messages: readonly AlertMessage[]): Promise<void> {
    // One that fell due just now, and is sent again, must show once.
    this.update({
      pending: this.centre.pending.filter(({ id }) => !messages.some((message) => message.id === id)),
    });
    this.deliverDue();
    this.update({ pending: [...messages] });
    this.deliverDue();
  }

  async clearAll(): Promise<void> {
    this.launchTap = undefined;
    this.update({ reminder: null, pending: [], shown: [] });
  }

  onAction(callback: (tap: NotificationTap) => Promise<void>): () => void {
    this.listener = callback;
    if (this.launchTap) void this.tap(this.launchTap);
    return () => (this.listener = undefined);
  }

  /** A tap made while nothing listens waits, like the one that launches an app. */
  async tap(tap: NotificationTap): Promise<void> {
    this.launchTap = this.listener ? undefined : tap;
    await this.listener?.(tap);
  }

  dismiss(notification: ShownNotification): void {
    this.update({ shown: this.centre.shown.filter((each) => each !== notification) });
  }

  deliverDue(): void {
    const now = this.clock.now();
    const due = this.centre.pending.filter(({ showAt }) => showAt <= now);
    if (due.length > 0)
      this.update({ pending: this.centre.pending.filter((message) => !due.includes(message)) });
    for (const message of due) this.injectAlert(message);

    const { reminder } = this.centre;
    if (!reminder) return;
    const today = momentOn(this.clock).localDate;
    const latest = [today, shiftDate(today, -1)]
      .map((date) => Date.parse(momentOfWallClock(date, reminder.time, this.clock.offsetAt).loggedAt))
      .find((at) => at <= now && at > reminder.since);
    if (latest === undefined) return;
    this.update({ reminder: { ...reminder, since: latest } });
    this.fireReminder(latest);
  }

  fireReminder(deliveredAt: number = this.clock.now()): void {
    const action: NotificationTap = { kind: 'logSymptoms', identifier: 'reminder', deliveredAt };
    this.show({
      ...notificationText.reminder,
      shownAt: deliveredAt,
      silent: false,
      tap: { kind: 'reminder' },
      action,
    });
  }

  injectAlert({ title, body, showAt, silent, alerts }: AlertMessage): void {
    this.show({ title, body, shownAt: showAt, silent, tap: { kind: 'alert', alerts } });
  }

  private show(notification: ShownNotification): void {
    if (this.centre.consent === 'granted') this.update({ shown: [...this.centre.shown, notification] });
  }

  private update(changes: Partial<NotificationCentre>): void {
    this.centre = { ...this.centre, ...changes };
    this.onChange?.(this.centre);
  }
}
