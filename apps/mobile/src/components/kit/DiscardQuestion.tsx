import type { ReactElement } from 'react';
import type { LeaveGuard } from '../../hooks/use-leave-guard';
import { commonText } from '../../i18n/common';
import { Question } from './Dialog';

export function DiscardQuestion({ guard }: { guard: LeaveGuard }): ReactElement | null {
  return guard.leave && <Question text={commonText.discard} onConfirm={guard.leave} onClose={guard.stay} />;
}
