import { createStore, type StoreApi } from 'zustand/vanilla';

export type ConnectionStore = StoreApi<{ isOnline: boolean }>;

/** Online means that our server answers, whatever the network says of itself. */
export function newConnectionStore(): ConnectionStore {
  return createStore(() => ({ isOnline: true }));
}
