import type { User } from '@catkin/core/account/account';
import type { QueryClient } from '@tanstack/react-query';
import type { LocalDatabase } from '../db/local-database';
import type { PhoneMemory } from '../db/phone-memory';
import type { RecordStore } from '../db/record-store';
import type { Device } from '../platform/device';
import type { CallBackend } from './backend';

/** What the services of one signed-in account work with. Another account on the phone shares none of its storage. */
export interface AccountContext {
  user: User;
  device: Device;
  call: CallBackend;
  db: LocalDatabase;
  records: RecordStore;
  memory: PhoneMemory;
  queries: QueryClient;
}
