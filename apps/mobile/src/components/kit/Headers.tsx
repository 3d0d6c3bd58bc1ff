import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { MIN_TAP_PT } from '../../constants/spacing';
import { commonText } from '../../i18n/common';
import { GlyphButton } from './GlyphButton';
import { Row } from './Layout';
import { Words } from './Words';

interface HeaderProps {
  title: string;
  /** Controls at the far end. */
  children?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Only its controls take taps, so the tap target of a line below it can reach up under the title. */
export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <View style={styles.title}>
        <Words variant="title" level={1} maxFontSizeMultiplier={1.3}>
          {title}
        </Words>
      </View>
      <Row gap="xs" fill style={styles.controls}>
        {children}
      </Row>
    </Row>
  );
}

/** `onBack` is for a step within a screen, which the router knows nothing of. */
export function BackHeader({ title, onBack, children }: HeaderProps & { onBack?: () => void }): ReactElement {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return undefined;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => presses.remove();
  }, [onBack]);

  return (
    <Row gap="xs">
      <GlyphButton icon="chevron-back" label={commonText.back} onPress={onBack ?? goBack} edge="start" />
      <Words variant="heading" level={1} numberOfLines={2} maxFontSizeMultiplier={1.4} fill>
        {title}
      </Words>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TAP_PT, zIndex: 1, pointerEvents: 'box-none' },
  title: { pointerEvents: 'none' },
  controls: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
