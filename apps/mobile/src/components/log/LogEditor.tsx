import type { SymptomLog } from '@catkin/core/diary/log';
import { needsUrgentCareCheck } from '@catkin/core/diary/symptoms';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useLeaveGuard } from '../../hooks/use-leave-guard';
import { useLogForm } from '../../hooks/use-log-form';
import { logDetailText } from '../../i18n/logging';
import { editLog } from '../../services/logging';
import { announce, useOverlays } from '../../store/overlay-store';
import { DiscardQuestion } from '../kit/DiscardQuestion';
import { BackHeader, goBack } from '../kit/Headers';
import { Page } from '../kit/Page';
import { LogFields, SaveLogButton } from './LogFields';

export function LogEditor({ log }: { log: SymptomLog }): ReactElement {
  const account = useAccount();
  const [initial] = useState({
    profileId: log.profileId,
    symptoms: log.entries,
    note: log.note ?? '',
    when: null,
  });
  const form = useLogForm(initial, log);
  const guard = useLeaveGuard(form.values !== initial);

  async function save(): Promise<void> {
    const saved = await form.submit((draft) => editLog(account, log.id, draft));
    if (!saved) return;
    guard.release();
    goBack();
    announce(logDetailText.updated);
    useOverlays.setState({
      isUrgentCareOpen: needsUrgentCareCheck(saved.symptoms) && !needsUrgentCareCheck(initial.symptoms),
    });
  }

  return (
    <Page
      header={<BackHeader title={logDetailText.editTitle} />}
      footer={<SaveLogButton form={form} onPress={save} />}
    >
      <LogFields form={form} placeName={log.place.name} />
      <DiscardQuestion guard={guard} />
    </Page>
  );
}
