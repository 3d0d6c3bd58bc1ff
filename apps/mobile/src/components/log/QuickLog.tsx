import { useState, type ReactElement } from 'react';
import { useSelectedProfile } from '../../hooks/use-family';
import type { LogFormValues } from '../../hooks/use-log-form';
import { useOverlays } from '../../store/overlay-store';
import { QuickLogSheet } from './QuickLogSheet';

/** Mounts the sheet only while it is open. A sheet closed over a typed note reopens as it was, for that person. */
export function QuickLog(): ReactElement | null {
  const isOpen = useOverlays(({ isQuickLogOpen, openDialogs }) => isQuickLogOpen && openDialogs === 0);
  const profile = useSelectedProfile();
  const [unsaved, setUnsaved] = useState<Partial<Record<string, LogFormValues>>>({});
  if (!isOpen) return null;

  function close(left: LogFormValues | null): void {
    setUnsaved({ ...unsaved, [profile.id]: undefined, ...(left?.note.trim() && { [left.profileId]: left }) });
    useOverlays.setState({ isQuickLogOpen: false });
  }
  return (
    <QuickLogSheet
      initial={unsaved[profile.id] ?? { profileId: profile.id, symptoms: [], note: '', when: null }}
      onClose={close}
    />
  );
}
