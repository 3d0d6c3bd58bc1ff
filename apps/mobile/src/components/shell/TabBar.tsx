import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GAP } from '../../constants/spacing';
import { paletteStyles } from '../../hooks/use-palette';
import { commonText } from '../../i18n/common';
import { Glyph } from '../kit/Glyph';
import { Tappable } from '../kit/Tappable';
import { Words } from '../kit/Words';

const TABS = [
  { route: 'index', label: commonText.tabs.today, icon: 'sunny' },
  { route: 'forecast', label: commonText.tabs.forecast, icon: 'calendar' },
  { route: 'cities', label: commonText.tabs.cities, icon: 'earth' },
  { route: 'history', label: commonText.tabs.history, icon: 'time' },
] as const;

/** History is drawn unseen while the user reads Today, so that it opens at once. */
const PRELOAD_AFTER_MS = 250;
/** iOS has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const preloadHistory = useEffectEvent(() => navigation.preload('history'));
  useEffect(() => {
    const timer = setTimeout(preloadHistory, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, label, icon }) => {
        const isCurrent = state.routes[state.index]?.name === route;
        const ink = isCurrent ? 'accent' : 'secondary';
        return (
          <Tappable
            key={route}
            role={TAB_ROLE}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Glyph name={isCurrent ? icon : `${icon}-outline`} size={24} ink={ink} />
            <Words
              variant={isCurrent ? 'tag' : 'caption'}
              ink={ink}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {label}
            </Words>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: GAP.sm },
}));
