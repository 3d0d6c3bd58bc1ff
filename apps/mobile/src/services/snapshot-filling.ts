import { SNAPSHOT_BATCH_POINTS, type SnapshotBatchReply } from '@catkin/core/api/replies';
import { fillSnapshot } from '@catkin/core/diary/snapshot';
import { putRecord } from '@catkin/core/sync/merge';
import { snapshotsAwaitingFeed } from '../db/diary-queries';
import { heldStates } from '../db/record-store';
import type { AccountContext } from './account-context';
import { CallFailure } from './backend';

/** Asks for the hour of every snapshot that is not whole. Rejects if any is still not, so that it is tried again. */
export async function fillSnapshots({ db, call, records }: AccountContext): Promise<void> {
  const waiting = await snapshotsAwaitingFeed(db);
  let unfinished = 0;
  while (waiting.length > 0) {
    const batch = waiting.splice(0, SNAPSHOT_BATCH_POINTS);
    const points = batch.map(({ lat, lon, takenAt }) => ({ lat, lon, at: takenAt }));
    const { snapshots } = await call<SnapshotBatchReply>('POST /environment/batch', { data: { points } });
    const answers = new Map(batch.map(({ id }, index) => [id, snapshots[index]]));

    await records.edit(async (sql) => {
      // Read again, since a log may have been deleted, or filled by another phone, while the feed answered.
      const held = await heldStates(
        sql,
        batch.map(({ id }) => ({ kind: 'snapshot' as const, id })),
      );
      return held.flatMap(({ id, data }) => {
        const answer = answers.get(id);
        const filled = data && answer ? fillSnapshot(data, answer) : null;
        if ((filled ?? data)?.pending.length) unfinished += 1;
        return filled ? [putRecord('snapshot', filled)] : [];
      });
    });
  }
  if (unfinished > 0) throw new CallFailure('feed_unavailable');
}
