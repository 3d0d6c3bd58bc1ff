import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <Words variant="title" level={1} maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Words>
      <Row gap="xs" fill style={styles.controls}>
        {children}
      </Row>
    </Row>
  );
}

export function BackHeader({
  title,
  onBack = goBack,
  children,
}: HeaderProps & { onBack?: () => void }): ReactElement {
  return (
    <Row gap="xs">
      <GlyphButton icon="chevron-back" label={commonText.back} onPress={onBack} edge="start" />
      <Words variant="heading" level={1} numberOfLines={2} maxFontSizeMultiplier={1.4} fill>
        {title}
      </Words>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TAP_PT },
  title: { flexShrink: 0 },
  controls: { justifyContent: 'flex-end' },
});
