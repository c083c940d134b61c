import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { OfflineStrip } from '../components/sync/OfflineStrip';
import { createThemedStyles } from '../theme/themedStyles';
import { contentWidth, space, targetSize } from '../theme/tokens';
import { type TabName, TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  function handleTabPress(routeKey: string, tabName: TabName, isSelected: boolean) {
    // The selected tab's stack pops to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(tabName);
  }

  return (
    <View onLayout={(event) => setTabBarHeight?.(event.nativeEvent.layout.height)}>
      <OfflineStrip />
      <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const tabName = route.name as TabName;
            const { icon } = TABS[tabName];
            const isSelected = index === state.index;
            const color = isSelected ? 'text' : 'muted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => handleTabPress(route.key, tabName, isSelected)}
                style={styles.tab}
              >
                <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
                <AppText variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.label}>
                  {t(`tabs.${tabName}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.page },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: contentWidth.readable },
  tab: { flex: 1, minHeight: targetSize.main, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  label: { textTransform: 'none', letterSpacing: 0 },
}));
