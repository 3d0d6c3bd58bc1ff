import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { GAP, MAX_COLUMN_PT, RADIUS } from '../../constants/spacing';
import { useAccount, useRemembered } from '../../hooks/use-account';
import { useFamily } from '../../hooks/use-family';
import { useLogConfirmation } from '../../hooks/use-log-confirmation';
import { useLogForm, type LogFormValues } from '../../hooks/use-log-form';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { logText } from '../../i18n/logging';
import { removeLog, saveLog } from '../../services/logging';
import { whereabouts } from '../../services/places';
import { GlyphButton } from '../kit/GlyphButton';
import { Row } from '../kit/Layout';
import { pageStyles } from '../kit/Page';
import { Words } from '../kit/Words';
import { LogFields, SaveLogButton } from './LogFields';

/** The sheet stays up this long after a save, so that the second half of a double tap lands on it and not beneath. */
const DOUBLE_TAP_MS = 200;

interface QuickLogSheetProps {
  initial: LogFormValues;
  /** With the form's values, unless they were saved. */
  onClose(unsaved: LogFormValues | null): void;
}

export function QuickLogSheet({ initial, onClose }: QuickLogSheetProps): ReactElement {
  const styles = useStyles();
  const account = useAccount();
  const confirm = useLogConfirmation();
  const place = whereabouts(useFamily().home, useRemembered('position'));
  const form = useLogForm(initial, null);
  const sheet = useRef<ActionSheetRef>(null);
  // Chosen as the sheet opens, so that pressing Save twice saves one log.
  const [logId] = useState(() => account.device.newId());
  const [isSaved, setIsSaved] = useState(false);
  const [isHidden, setIsHidden] = useState(false);

  useEffect(() => sheet.current?.show(), []);
  useEffect(() => {
    if (isHidden) onClose(isSaved ? null : form.values);
  });

  async function save(): Promise<void> {
    const saved = !isSaved && (await form.submit((draft) => saveLog(account, logId, draft)));
    if (!saved) return;
    setIsSaved(true);
    confirm(saved, () => removeLog(account, logId));
    setTimeout(() => sheet.current?.hide(), DOUBLE_TAP_MS);
  }

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      backdropProps={{ accessible: false }}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
      indicatorStyle={styles.handle}
      onClose={() => setIsHidden(true)}
    >
      <Row style={styles.gutter}>
        <Words variant="heading" level={1} fill>
          {logText.title}
        </Words>
        <GlyphButton icon="close" label={commonText.close} edge="end" onPress={() => sheet.current?.hide()} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fields}
        contentContainerStyle={styles.gutter}
      >
        <LogFields form={form} placeName={place.name} />
      </ScrollView>
      <View style={pageStyles.footer}>
        <SaveLogButton form={form} onPress={save} />
      </View>
    </ActionSheet>
  );
}

const useStyles = paletteStyles((palette) => ({
  sheet: {
    maxWidth: MAX_COLUMN_PT,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
  handle: { width: 40, height: 4, marginTop: GAP.sm, backgroundColor: palette.edge },
  gutter: { paddingHorizontal: GAP.xl },
  fields: { flexShrink: 1 },
}));
