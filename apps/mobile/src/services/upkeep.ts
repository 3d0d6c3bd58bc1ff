import { affectsAlerts } from '@catkin/core/sync/records';
import { HOUR_MS, MINUTE_MS } from '@catkin/core/time/instants';
import type { RecordEvent } from '../db/record-store';
import type { ConnectionStore } from '../store/connection-store';
import type { AccountContext } from './account-context';
import type { AlertDelivery } from './alert-delivery';
import { CallFailure } from './backend';
import { Chore } from './chore';
import { sendQueuedFeedback } from './feedback-queue';
import { trackPosition } from './places';
import type { Purchases } from './purchases';
import { syncRecords } from './record-sync';
import { scheduleReminder } from './reminders';
import { eligibilityRuleQuery } from './remote-data';
import { fillSnapshots } from './snapshot-filling';

const EAGER = { longestRetryMs: 8000 };
const PATIENT = { longestRetryMs: MINUTE_MS };

type ChoreName = 'sync' | 'snapshots' | 'alerts' | 'notifications' | 'entitlement' | 'feedback' | 'position';

/** Everything that an open account does by itself, and when. The chores run apart, so a slow feed holds up no sync. */
export class Upkeep {
  readonly chores: Record<ChoreName, Chore>;
  /** After a deletion that got no answer: a 401 means that it went through, and any success that it did not. */
  readonly erasureCheck: Chore;
  private readonly unsubscribes: (() => void)[] = [];
  private caughtUpAt = -Infinity;

  constructor(
    private readonly context: AccountContext,
    private readonly connection: ConnectionStore,
    { alerts, purchases }: { alerts: AlertDelivery; purchases: Purchases },
  ) {
    const sync = new Chore(() => syncRecords(context), { ...EAGER, repeatMs: MINUTE_MS });
    // The server decides alerts from the settings that it holds, so it gets ours first.
    const refreshAlerts = async (): Promise<void> => {
      if (!(await sync.run())) throw new CallFailure('offline');
      await alerts.refresh();
    };
    const arrangeNotifications = async (): Promise<void> => {
      await scheduleReminder(context);
      await alerts.arrange();
    };
    this.erasureCheck = new Chore(async () => {
      await context.call('GET /config');
      await context.memory.set('erasing', false);
    }, EAGER);
    this.chores = {
      sync,
      snapshots: new Chore(() => fillSnapshots(context), EAGER),
      alerts: new Chore(refreshAlerts, { ...PATIENT, repeatMs: HOUR_MS }),
      notifications: new Chore(arrangeNotifications, PATIENT),
      entitlement: new Chore(() => purchases.refresh(), {
        ...PATIENT,
        repeatMs: () => purchases.msUntilRefresh(),
      }),
      feedback: new Chore(() => sendQueuedFeedback(context), PATIENT),
      position: new Chore(() => trackPosition(context), { ...PATIENT, repeatMs: 15 * MINUTE_MS }),
    };
  }

  /** From now on, changes set chores going. */
  start(): void {
    const { records, device, memory } = this.context;
    this.unsubscribes.push(
      records.onChange((event) => this.follow(event)),
      memory.onChange((key) => {
        if (key === 'feedback') void this.chores.feedback.run();
        if (key === 'openPurchase' && memory.get(key) === 'begun') void this.chores.entitlement.run();
      }),
      this.connection.subscribe((now, before) => {
        // Sync retries eagerly, and so finds out when the server is back. Once it is retrying, its pauses stand.
        if (!now.isOnline && before.isOnline && !this.chores.sync.isRetrying) void this.chores.sync.run();
        // With one route dead behind a proxy, the connection flaps, and each flap would start everything again.
        const isRested = Math.abs(device.clock.now() - this.caughtUpAt) > EAGER.longestRetryMs;
        if (now.isOnline && !before.isOnline && isRested) void this.catchUp();
      }),
    );
    if (memory.get('erasing')) void this.erasureCheck.run();
  }

  /** On opening, on reconnecting and in the background. Resolves with whether all of it succeeded. */
  async catchUp(): Promise<boolean> {
    const { queries, device } = this.context;
    this.caughtUpAt = device.clock.now();
    void queries.invalidateQueries({
      queryKey: ['remote'],
      predicate: (query) => query.state.error !== null,
    });
    void queries.refetchQueries(
      { queryKey: ['remote'], type: 'active', stale: true },
      { cancelRefetch: false },
    );
    void queries.prefetchQuery(eligibilityRuleQuery(this.context));
    const results = await Promise.all(Object.values(this.chores).map((chore) => chore.run()));
    return results.every(Boolean);
  }

  stop(): void {
    for (const unsubscribe of this.unsubscribes) unsubscribe();
    for (const chore of [...Object.values(this.chores), this.erasureCheck]) chore.stop();
  }

  private follow({ kinds, origin }: RecordEvent): void {
    const { sync, snapshots, alerts, notifications } = this.chores;
    const movesAlerts = [...kinds].some(affectsAlerts);
    if (origin === 'phone') void sync.run();
    if (kinds.has('log') || (kinds.has('snapshot') && origin === 'server')) void snapshots.run();
    if (movesAlerts || kinds.has('reminder')) void notifications.run();
    if (movesAlerts) void alerts.run();
  }
}
