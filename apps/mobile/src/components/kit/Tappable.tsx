import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TAP_PT } from '../../constants/spacing';
import { commonText } from '../../i18n/common';
import { announce } from '../../store/overlay-store';

export type Action = () => unknown;

/** Runs what a control does. Calls to the server word their own failures, so what is left is a write that failed. */
export async function perform(action: Action): Promise<void> {
  try {
    await action();
  } catch (error) {
    console.warn(error);
    announce(commonText.notStored);
  }
}

interface TappableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ onPress, style, role = 'button', ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={() => void perform(onPress)}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TAP_PT, minWidth: MIN_TAP_PT, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
