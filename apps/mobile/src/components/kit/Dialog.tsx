import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, RADIUS } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { Button } from './Button';
import { Problem } from './Field';
import type { Action } from './Tappable';
import { Words } from './Words';

interface DialogProps {
  title: string;
  onClose(): void;
  /** The closing button's label; null when the content brings its own. */
  closeLabel?: string | null;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  onClose,
  closeLabel = commonText.cancel,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <SafeAreaView style={styles.scrim}>
        {closeLabel ? (
          <Pressable onPress={onClose} style={StyleSheet.absoluteFill} aria-hidden tabIndex={-1} />
        ) : null}
        <View style={styles.box}>
          <ScrollView contentContainerStyle={styles.content}>
            <Words variant="heading" level={1}>
              {title}
            </Words>
            {children}
            {closeLabel ? <Button kind="secondary" label={closeLabel} onPress={onClose} /> : null}
          </ScrollView>
        </View>
      </SafeAreaView>
    </Modal>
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
    maxHeight: '100%',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.page,
  },
  content: { padding: GAP.xl, gap: GAP.md },
}));
