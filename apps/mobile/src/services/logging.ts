import { faultOfDraft, type DraftFault, type LogDraft, type LogWithAir } from '@catkin/core/diary/log';
import { findLog } from '../db/diary-queries';
import { heldStates } from '../db/record-store';
import type { AccountContext } from './account-context';
import { dropLog, entriesFor, logFromDraft, putLog, restoreLog } from './log-changes';
import { whereLogsGo } from './places';

export type Undo = () => Promise<unknown>;

/** Saves at once, with no wait for GPS or the network. Saving under the same id again changes nothing. */
export async function saveLog(
  context: AccountContext,
  id: string,
  draft: LogDraft,
): Promise<'saved' | DraftFault> {
  const { device, records } = context;
  const fault = faultOfDraft(draft, device.clock.now());
  if (fault) return fault;
  await records.edit(async (sql) => {
    if ((await heldStates(sql, [{ kind: 'log', id }])).length > 0) return [];
    const place = await whereLogsGo(context, sql);
    return putLog(device, logFromDraft(device, draft, { id, source: 'app', place }));
  });
  return 'saved';
}

/** `gone` when the log has been deleted meanwhile: an edit does not bring it back. */
export async function editLog(
  { device, records }: AccountContext,
  id: string,
  draft: LogDraft,
): Promise<'saved' | 'gone' | DraftFault> {
  let outcome: 'saved' | 'gone' | DraftFault = 'gone';
  await records.edit(async (sql) => {
    const before = (await findLog(sql, id))?.log;
    if (!before) return [];
    // A log from a phone whose clock runs fast can still have its note or symptoms changed.
    const keepsTime = draft.moment?.loggedAt === before.loggedAt;
    outcome = faultOfDraft(draft, keepsTime ? Infinity : device.clock.now()) ?? 'saved';
    if (outcome !== 'saved') return [];
    const entries = entriesFor(device, before, draft.symptoms);
    return putLog(
      device,
      { ...logFromDraft(device, draft, before), createdAt: before.createdAt, entries },
      before,
    );
  });
  return outcome;
}

export async function removeLog({ device, records }: AccountContext, id: string): Promise<Undo> {
  let removed: LogWithAir | null = null;
  await records.edit(async (sql) => {
    removed = await findLog(sql, id);
    return removed ? dropLog(removed.log) : [];
  });
  return () => records.edit(() => (removed ? restoreLog(device, removed) : []));
}
