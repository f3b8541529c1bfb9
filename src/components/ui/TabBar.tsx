import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { playHaptic } from '@/services/haptics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

type Tab = { routeName: string; label: string; icon: IconName; activeIcon: IconName };

const LEADING_TABS: Tab[] = [
  { routeName: 'index', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { routeName: 'ielts', label: 'IELTS', icon: 'school-outline', activeIcon: 'school' },
];

const TRAILING_TABS: Tab[] = [
  { routeName: 'cvs', label: 'CVs', icon: 'document-text-outline', activeIcon: 'document-text' },
  {
    routeName: 'progress',
    label: 'Progress',
    icon: 'stats-chart-outline',
    activeIcon: 'stats-chart',
  },
];

const CENTER_BUTTON_SIZE = 62;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRouteName = state.routes[state.index]?.name;

  function renderTab({ routeName, label, icon, activeIcon }: Tab): ReactElement {
    const isActive = routeName === activeRouteName;
    const color = isActive ? COLORS.brandText : COLORS.textSecondary;
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={() => {
          playHaptic('selection');
          navigation.navigate(routeName);
        }}
        style={styles.tab}
      >
        <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.tabGroup}>
        {LEADING_TABS.map(renderTab)}
      </View>
      <IconButton
        icon="mic"
        label="New interview"
        variant="primary"
        size={CENTER_BUTTON_SIZE}
        onPress={() => router.navigate('/interview/setup')}
        style={styles.centerButton}
      />
      <View role="tablist" style={styles.tabGroup}>
        {TRAILING_TABS.map(renderTab)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.tabBar,
  },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', paddingTop: 10, gap: 2 },
  centerButton: { marginTop: -SPACING.lg, borderWidth: 2 },
});
