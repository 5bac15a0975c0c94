import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useServices } from '../hooks/useRuntime';
import { TAB_BAR_HEIGHT, useBottomInset } from '../hooks/useTabBarClearance';
import { createThemedStyles, radii, SCREEN_PADDING, shadows, spacing, useColors } from '../theme';
import { TasbeehButton } from './TasbeehButton';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Today: 'weather-sunset',
  Library: 'book-open-page-variant-outline',
  Programs: 'star-four-points-outline',
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottom = useBottomInset();
  const { background } = useColors();
  const { Gradient } = useServices().views;
  if (useIsKeyboardVisible()) {
    return null;
  }
  return (
    <>
      <View style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT + spacing.lg }]}>
        <View style={styles.fadeEdge}>
          <Gradient colors={[`${background}00`, background]} orientation="vertical" />
        </View>
        <View style={styles.fadeBase} />
      </View>
      <View style={[styles.bar, { bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParamList;
            const label = t(`common.tabs.${name}`);
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'textSecondary';
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={label}
                aria-selected={isSelected}
                style={[styles.tab, isSelected && styles.selectedTab]}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                  navigation.navigate(name);
                }}
              >
                <Icon name={TAB_ICONS[name]} color={color} />
                <Text variant="captionStrong" color={color} scale={1}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <TasbeehButton onPress={() => navigation.navigate('Tasbeeh')} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  fadeEdge: { height: 56 },
  fadeBase: { flex: 1, backgroundColor: colors.background },
  bar: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  tabs: {
    flex: 1,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  selectedTab: { backgroundColor: colors.primaryTint },
}));
