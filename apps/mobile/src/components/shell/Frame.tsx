import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { MAX_COLUMN_PT } from '../../constants/spacing';
import { SchemeContext, useSystemScheme } from '../../hooks/use-palette';
import { useToastLife } from '../../hooks/use-toast-life';

/** The colour scheme, and the column that the app fills. */
export function Frame({ children }: { children: ReactNode }): ReactElement {
  useToastLife();
  const scheme = useSystemScheme();
  const { page, card, text, hairline, accent } = PALETTES[scheme];
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { background: page, card, text, border: hairline, primary: accent, notification: accent },
    }),
    [scheme, page, card, text, hairline, accent],
  );
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <View style={[styles.window, { backgroundColor: page }]}>
          <View role="main" style={styles.column}>
            {children}
          </View>
        </View>
      </ThemeProvider>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_PT },
});
