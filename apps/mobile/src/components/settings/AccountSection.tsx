import { useState, type ReactElement } from 'react';
import { useAccount, useSession } from '../../hooks/use-account';
import { settingsText } from '../../i18n/settings';
import { unsentWork } from '../../services/session';
import { Question } from '../kit/Dialog';
import { ActionRow, PlainRow, RowGroup } from '../kit/Rows';
import { Words } from '../kit/Words';
import { WaitingWork } from './WaitingWork';

type Asking = { about: 'signOut'; logs: number } | { about: 'erase'; problem?: string };

export function AccountSection(): ReactElement {
  const session = useSession();
  const account = useAccount();
  const [asking, setAsking] = useState<Asking | null>(null);
  const { signOutUnsent, eraseAsk } = settingsText;

  async function signOut(): Promise<void> {
    const unsent = await unsentWork(account);
    if (unsent) setAsking({ about: 'signOut', ...unsent });
    else await session.signOut(account);
  }
  async function erase(): Promise<void> {
    const outcome = await session.deleteAllData(account);
    if (outcome !== 'erased') setAsking({ about: 'erase', problem: eraseAsk[outcome] });
  }

  return (
    <>
      <RowGroup heading={settingsText.account}>
        <PlainRow>
          <Words variant="strong">{account.user.authSubject}</Words>
          <WaitingWork />
        </PlainRow>
        <ActionRow icon="log-out-outline" label={settingsText.signOut} trailing={null} onPress={signOut} />
        <ActionRow
          icon="trash-outline"
          ink="danger"
          label={settingsText.erase}
          trailing={null}
          onPress={() => setAsking({ about: 'erase' })}
        />
      </RowGroup>
      {asking?.about === 'signOut' && (
        <Question
          text={{ ...signOutUnsent, body: signOutUnsent.body(asking.logs) }}
          onConfirm={() => session.signOut(account)}
          onClose={() => setAsking(null)}
        />
      )}
      {asking?.about === 'erase' && (
        <Question
          text={eraseAsk}
          problem={asking.problem}
          onConfirm={erase}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
