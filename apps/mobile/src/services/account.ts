import type { LoginReply } from '@catkin/core/api/replies';
import type { StoreApi } from 'zustand/vanilla';
import { LocalDatabase } from '../db/local-database';
import { PhoneMemory } from '../db/phone-memory';
import { RecordStore } from '../db/record-store';
import type { Device } from '../platform/device';
import { newConnectionStore, type ConnectionStore } from '../store/connection-store';
import { newSelectionStore, type Selection } from '../store/selection-store';
import type { AccountContext } from './account-context';
import { AlertDelivery } from './alert-delivery';
import { backendAt } from './backend';
import { householdQuery, keepLocalQueriesFresh, usualSymptomsQuery } from './local-data';
import { Purchases } from './purchases';
import { openQueryCache } from './query-cache';
import { Upkeep } from './upkeep';

export interface OpenAccount extends AccountContext {
  selection: StoreApi<Selection>;
  connection: ConnectionStore;
  alerts: AlertDelivery;
  purchases: Purchases;
  /** Idle until started. */
  upkeep: Upkeep;
  /** Ends its work and drops its caches and notifications. */
  close(options: { keepDatabase: boolean }): Promise<void>;
}

/** Storage is named by the user's id, so a new account at an old address finds none of the old one's. */
export async function openAccount(
  device: Device,
  { token, user }: LoginReply,
  onUnauthorized: () => void,
): Promise<OpenAccount> {
  const databaseName = `catkin-${user.id}.db`;
  const [db, cache] = await Promise.all([
    LocalDatabase.open(device.databases, databaseName),
    openQueryCache(device, user.id),
  ]);
  const connection = newConnectionStore();
  const onReachable = (isOnline: boolean): void => connection.setState({ isOnline });
  const memory = await PhoneMemory.load(db);
  const context: AccountContext = {
    user,
    device,
    db,
    memory,
    records: new RecordStore(db, device),
    queries: cache.queries,
    call: backendAt(device.apiUrl, { token, onUnauthorized, onReachable }),
  };
  // What Today needs, so that it is drawn whole and once.
  const { profiles } = await cache.queries.fetchQuery(householdQuery(context));
  for (const profile of profiles) await cache.queries.prefetchQuery(usualSymptomsQuery(context, profile));
  const stopRefreshing = keepLocalQueriesFresh(context);

  const selection = newSelectionStore(memory.get('selection'));
  selection.subscribe(({ profileId, reportWindow }) => {
    memory.set('selection', { profileId, reportWindow }).catch(console.warn);
  });
  const services = { alerts: new AlertDelivery(context), purchases: new Purchases(context) };
  const upkeep = new Upkeep(context, connection, services);

  return {
    ...context,
    ...services,
    selection,
    connection,
    upkeep,
    async close({ keepDatabase }) {
      upkeep.stop();
      stopRefreshing();
      await services.alerts.stop();
      await db.close();
      if (!keepDatabase) await device.databases.remove(databaseName);
      await Promise.all([cache.discard(), device.notifications.clearAll(), device.sharing.removeExports()]);
    },
  };
}
