import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../constants/spacing';
import { usePalette } from '../../hooks/use-palette';
import { Toast } from './Toast';

interface PageProps {
  /** Stays in place while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
  /** The content is a list that scrolls by itself. */
  isList?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Screens that are covered stay mounted, so only the one in front shows the toast. */
function FrontToast(): ReactElement | null {
  return useIsFocused() ? <Toast /> : null;
}

/** Every screen's shell. */
export function Page({ header, footer, inTabs, isList, onRefresh, children }: PageProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { page, accent } = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[pageStyles.fill, { backgroundColor: page }]}>
      <View style={[pageStyles.fill, { paddingTop: top, paddingBottom: inTabs ? 0 : bottom }]}>
        <View style={pageStyles.header}>{header}</View>
        {isList ? (
          <View style={pageStyles.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageStyles.content, pageStyles.stack]}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={isRefreshing}
                  onRefresh={refresh}
                  tintColor={accent}
                  colors={[accent]}
                />
              )
            }
          >
            {children}
          </ScrollView>
        )}
        <FrontToast />
        {footer ? <View style={pageStyles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** Between a list's rows. A virtualised list does not count a `gap`, and would misjudge where its rows are. */
export function ListGap(): ReactElement {
  return <View style={pageStyles.listGap} />;
}

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: GAP.xl, paddingTop: GAP.md, paddingBottom: GAP.sm, gap: GAP.sm },
  content: { paddingHorizontal: GAP.xl, paddingBottom: GAP.xl },
  listGap: { paddingBottom: GAP.sm },
  stack: { flexGrow: 1, gap: GAP.md },
  footer: { paddingHorizontal: GAP.xl, paddingTop: GAP.sm, paddingBottom: GAP.md, gap: GAP.sm },
});
