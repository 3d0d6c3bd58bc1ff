import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAccount, useRemembered } from '../../hooks/use-account';
import { commonText } from '../../i18n/common';
import { syncText } from '../../i18n/settings';
import { outboxQuery } from '../../services/local-data';
import { Button } from '../kit/Button';
import { GlyphLine } from '../kit/GlyphLine';

/** What is still waiting, said quietly. */
export function WaitingWork(): ReactElement | null {
  const account = useAccount();
  const { data: outbox } = useQuery(outboxQuery(account));
  const hasFeedback = useRemembered('feedback').some(({ status }) => status === 'queued');
  if (!outbox) return null;

  const { unsent, unsentLogs, awaitingFeed, refused, refusalReason } = outbox;
  const waiting = [
    unsentLogs > 0 ? syncText.logsWaiting(unsentLogs) : unsent > 0 && syncText.changesWaiting,
    awaitingFeed > 0 && syncText.airWaiting(awaitingFeed),
    hasFeedback && syncText.feedbackWaiting,
    refusalReason !== null && syncText.refused(refused, refusalReason),
  ].filter(Boolean);
  return (
    <>
      <GlyphLine small icon={waiting.length > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}>
        {waiting.join(' ') || syncText.settled}
      </GlyphLine>
      {refused > 0 && (
        <Button
          kind="secondary"
          label={commonText.retry}
          onPress={() => account.records.requeue('refused')}
        />
      )}
    </>
  );
}
