import { momentOn, shiftDate, timeOfMoment } from '@catkin/core/time/local-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GAP, RADIUS } from '../../constants/spacing';
import { useAccount } from '../../hooks/use-account';
import type { LogForm } from '../../hooks/use-log-form';
import { useLocalDate } from '../../hooks/use-now';
import { paletteStyles } from '../../hooks/use-palette';
import { dateText } from '../../i18n/dates';
import { logText } from '../../i18n/logging';
import { Button } from '../kit/Button';
import { TimeInput } from '../kit/Field';
import { GlyphButton } from '../kit/GlyphButton';
import { GlyphLine } from '../kit/GlyphLine';
import { Column, Row } from '../kit/Layout';
import { Words } from '../kit/Words';

export function WhenFields({ form, placeName }: { form: LogForm; placeName: string }): ReactElement {
  const styles = useStyles();
  const { clock } = useAccount().device;
  const today = useLocalDate();
  const {
    original,
    values: { when },
  } = form;
  const standing = original
    ? `${dateText.relative(original.localDate, today)}, ${timeOfMoment(original)}`
    : logText.now;

  function toggle(): void {
    const start = original ?? momentOn(clock);
    form.change({ when: when ? null : { date: start.localDate, typedTime: timeOfMoment(start) } });
  }

  return (
    <Column gap="none">
      {when && (
        <Row wrap style={styles.fields}>
          <Row gap="none" role="group" aria-label={logText.day} style={styles.day}>
            <GlyphButton
              icon="chevron-back"
              label={logText.dayBefore}
              onPress={() => form.change({ when: { ...when, date: shiftDate(when.date, -1) } })}
            />
            <Words variant="chip" aria-live="polite" fill centred>
              {dateText.relative(when.date, today)}
            </Words>
            <GlyphButton
              icon="chevron-forward"
              label={logText.dayAfter}
              disabled={when.date >= today}
              onPress={() => form.change({ when: { ...when, date: shiftDate(when.date, 1) } })}
            />
          </Row>
          <View style={styles.time}>
            <TimeInput
              label={logText.time}
              value={when.typedTime}
              onChangeText={(typedTime) => form.change({ when: { ...when, typedTime } })}
            />
          </View>
        </Row>
      )}
      <Row wrap spread gap="none">
        <GlyphLine small icon={when ? 'location-outline' : 'time-outline'}>
          {when ? placeName : `${standing} · ${placeName}`}
        </GlyphLine>
        <Button
          kind="link"
          label={when ? (original ? logText.keepTime : logText.useNow) : logText.changeTime}
          onPress={toggle}
        />
      </Row>
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  fields: { marginTop: GAP.xs },
  day: {
    flexGrow: 4,
    flexBasis: 176,
    minHeight: 48,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  time: { flexGrow: 1, flexBasis: 96 },
}));
