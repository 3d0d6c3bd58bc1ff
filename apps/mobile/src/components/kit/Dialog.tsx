import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { holdOverlaysBack } from '../../store/overlay-store';
import { Button } from './Button';
import { Problem } from './Message';
import type { Action } from './Tappable';
import { Words } from './Words';

interface DialogProps {
  title: string;
  onClose(): void;
  closeLabel?: string;
  children: ReactNode;
}

/** A dialog that a stray tap beside it does not close. */
export function FirmDialog({
  title,
  onClose,
  closeLabel = commonText.cancel,
  backdrop,
  children,
}: DialogProps & { backdrop?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SafeAreaView style={styles.scrim}>
        {backdrop}
        <View style={styles.box}>
          <ScrollView tabIndex={0} style={styles.scroller} contentContainerStyle={styles.content}>
            <Words variant="heading" level={1}>
              {title}
            </Words>
            {children}
          </ScrollView>
          <Button kind="secondary" label={closeLabel} onPress={onClose} />
        </View>
      </SafeAreaView>
    </Modal>
  );
}

/** Open for as long as it is mounted. */
export function Dialog(dialog: DialogProps): ReactElement {
  useEffect(() => holdOverlaysBack(), []);
  return (
    <FirmDialog
      {...dialog}
      backdrop={
        <Pressable onPress={dialog.onClose} style={StyleSheet.absoluteFill} aria-hidden tabIndex={-1} />
      }
    />
  );
}

interface QuestionProps {
  text: { title: string; body: string; confirm: string; cancel?: string };
  problem?: string;
  onConfirm: Action;
  onClose(): void;
}

/** Asks before something that cannot be taken back. */
export function Question({ text, problem, onConfirm, onClose }: QuestionProps): ReactElement {
  return (
    <Dialog title={text.title} closeLabel={text.cancel} onClose={onClose}>
      <Words>{text.body}</Words>
      <Problem text={problem} />
      <Button kind="danger" label={text.confirm} onPress={onConfirm} />
    </Dialog>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: GAP.lg,
    backgroundColor: palette.scrim,
  },
  box: {
    width: '100%',
    maxWidth: 400,
    padding: GAP.xl,
    gap: GAP.md,
    maxHeight: '100%',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  scroller: { flexGrow: 0, outlineStyle: 'solid', outlineWidth: 0 },
  content: { gap: GAP.md },
}));
