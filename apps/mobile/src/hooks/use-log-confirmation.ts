import type { LogDraft } from '@catkin/core/diary/log';
import { needsUrgentCareCheck } from '@catkin/core/diary/symptoms';
import { momentOn, timeOfMoment } from '@catkin/core/time/local-time';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { dateText } from '../i18n/dates';
import { logText } from '../i18n/logging';
import { symptomList } from '../i18n/symptoms';
import type { Undo } from '../services/logging';
import { announce, useOverlays } from '../store/overlay-store';
import { useAccount } from './use-account';
import { useFamily } from './use-family';

export function confirmWithHaptic(text: string, undo?: Undo): void {
  announce(text, undo);
  // Not every device can vibrate.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

type Confirm = (saved: Omit<LogDraft, 'note'>, undo?: Undo) => void;

/** How every way of logging says that it worked: a haptic, whose symptoms they were, and the urgent-care signs if due. */
export function useLogConfirmation(): Confirm {
  const { clock } = useAccount().device;
  const { profiles } = useFamily();
  return ({ profileId, symptoms, moment }, undo) => {
    const name = profiles.find(({ id }) => id === profileId)?.name ?? '';
    const when =
      moment && logText.at(dateText.on(moment.localDate, momentOn(clock).localDate), timeOfMoment(moment));
    confirmWithHaptic(logText.saved(symptomList(symptoms), name, when ?? undefined), undo);
    if (needsUrgentCareCheck(symptoms)) useOverlays.setState({ isUrgentCareOpen: true });
  };
}
