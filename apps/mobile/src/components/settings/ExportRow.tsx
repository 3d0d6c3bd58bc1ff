import type { Profile } from '@catkin/core/account/account';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { exportText } from '../../i18n/settings';
import { shareLogsAsCsv } from '../../services/csv-export';
import { announce } from '../../store/overlay-store';
import { Dialog } from '../kit/Dialog';
import { Disc } from '../kit/Disc';
import { ActionRow, RowGroup } from '../kit/Rows';

/** An export holds one person's logs, so a family is asked whose. */
export function ExportRow(): ReactElement {
  const account = useAccount();
  const { profiles, units } = useFamily();
  const [isAsking, setIsAsking] = useState(false);

  async function share(profile: Profile): Promise<void> {
    try {
      if (!(await shareLogsAsCsv(account, profile, units))) announce(exportText.nothing(profile.name));
    } catch {
      announce(exportText.failed);
    }
    // Only now: iOS drops a share sheet that opens over a closing dialog.
    setIsAsking(false);
  }

  return (
    <>
      <ActionRow
        icon="download-outline"
        label={exportText.action}
        trailing={null}
        onPress={() => (profiles.length > 1 ? setIsAsking(true) : share(profiles[0]))}
      />
      {isAsking && (
        <Dialog title={exportText.whose} onClose={() => setIsAsking(false)}>
          <RowGroup>
            {profiles.map((profile) => (
              <ActionRow
                key={profile.id}
                label={profile.name}
                leading={<Disc text={profile.name} />}
                onPress={() => share(profile)}
              />
            ))}
          </RowGroup>
        </Dialog>
      )}
    </>
  );
}
