import { readTypedTime } from '@catkin/core/time/typed-time';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useNotificationConsent } from '../../hooks/use-alerts';
import { useFamily } from '../../hooks/use-family';
import { alertSettingsText as text } from '../../i18n/alerts';
import { logText } from '../../i18n/logging';
import { changeReminder } from '../../services/reminders';
import { announce } from '../../store/overlay-store';
import { Button } from '../kit/Button';
import { TimeInput } from '../kit/Field';
import { Column, Row } from '../kit/Layout';
import { Problem } from '../kit/Message';
import { PlainRow, RowGroup, SwitchRow } from '../kit/Rows';
import { perform } from '../kit/Tappable';

const DEFAULT_TIME = '20:00';

export function ReminderControls(): ReactElement {
  const account = useAccount();
  const { reminder } = useFamily();
  const { consent, request } = useNotificationConsent();
  const { enabled = false, time = DEFAULT_TIME } = reminder ?? {};
  const [typed, setTyped] = useState<string | null>(null);
  const [isUnreadable, setIsUnreadable] = useState(false);

  async function toggle(on: boolean): Promise<void> {
    await changeReminder(account, on, time);
    if (on && consent === 'undetermined') await request();
  }
  async function setTime(): Promise<void> {
    const read = readTypedTime(typed ?? time);
    setIsUnreadable(read === null);
    if (read === null) return;
    await changeReminder(account, true, read);
    setTyped(null);
    announce(text.reminderSet(read));
  }

  return (
    <RowGroup heading={text.reminders}>
      <SwitchRow label={text.reminder} detail={text.reminderHint} value={enabled} onChange={toggle} />
      {enabled && (
        <PlainRow>
          <Row>
            <Column fill>
              <TimeInput
                label={text.reminderTime}
                value={typed ?? time}
                onChangeText={setTyped}
                onBlur={() => typed !== null && void perform(setTime)}
              />
            </Column>
            <Button kind="secondary" label={text.setTime} onPress={setTime} />
          </Row>
          <Problem text={isUnreadable ? logText.faults.unreadableTime : null} />
        </PlainRow>
      )}
    </RowGroup>
  );
}
