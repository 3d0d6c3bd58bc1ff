import { SYNC_BATCH_RECORDS, type SyncPage, type SyncReceipt } from '@catkin/core/sync/records';
import type { AccountContext } from './account-context';
import { failureCodeOf } from './backend';

async function pull({ call, records, memory }: AccountContext): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const page = await call<SyncPage>('GET /sync', { params: { cursor: memory.get('cursor') } });
    // The cursor moves last: a page that is pulled twice is harmless, and one that is skipped is not.
    if (page.records.length > 0) await records.merge(page.records);
    await memory.set('cursor', page.cursor);
    hasMore = page.hasMore;
  }
  await memory.set('hasPulled', true);
}

async function push({ call, records, memory }: AccountContext): Promise<void> {
  for (;;) {
    const batch = await records.unsent(SYNC_BATCH_RECORDS);
    if (batch.length === 0) return;
    const receipt = await call<SyncReceipt>('PUT /sync', { data: { records: batch } });
    await records.settle(batch, receipt.refused);
    if (receipt.cursorBefore === memory.get('cursor')) await memory.set('cursor', receipt.cursor);
  }
}

/** One round with the server. It can be cut off anywhere and run again. */
export async function syncRecords(context: AccountContext): Promise<void> {
  try {
    await pull(context);
  } catch (error) {
    if (failureCodeOf(error) !== 'cursor_ahead') throw error;
    // The server has been restored from a backup, so this phone may hold what it has lost.
    await context.records.requeue('all');
    await context.memory.set('cursor', 0);
    await pull(context);
  }
  await push(context);
}
