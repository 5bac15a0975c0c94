import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PanResponder,
  Pressable,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles, durationsMs, spacing, useReduceMotion } from '../../theme';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

const DISMISS_DISTANCE = 90;

/** The content of a route that is registered with `SHEET_OPTIONS`. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const reduceMotion = useReduceMotion();
  const duration = reduceMotion ? 0 : durationsMs.standard;
  const offset = useSharedValue(reduceMotion ? 0 : height);

  useEffect(() => {
    offset.set(withTiming(0, { duration }));
  }, [offset, duration]);

  const closeSheet = useCallback(() => {
    function leaveRoute(): void {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
    if (reduceMotion) {
      leaveRoute();
    } else {
      offset.set(withTiming(height, { duration }, () => scheduleOnRN(leaveRoute)));
    }
  }, [navigation, reduceMotion, offset, height, duration]);

  const { panHandlers } = useMemo(() => {
    const restorePosition = (): void => offset.set(withTiming(0, { duration }));
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => offset.set(Math.max(dy, 0)),
      onPanResponderRelease: (_, { dy }) =>
        dy > DISMISS_DISTANCE ? closeSheet() : restorePosition(),
      onPanResponderTerminate: restorePosition,
    });
  }, [offset, duration, closeSheet]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    // Fabric would flatten this view and drop VoiceOver's escape gesture.
    <View collapsable={false} onAccessibilityEscape={closeSheet} style={styles.container}>
      <StatusBar barStyle="light-content" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View testID="sheet-panel" style={[styles.panel, panelStyle]}>
        <View {...panHandlers} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="secondary" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="close" label={t('common.close')} onPress={closeSheet} />
          </View>
        </View>
        <ScrollBody>{children}</ScrollBody>
      </Animated.View>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    maxHeight: '88%',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.background,
  },
  header: {
    userSelect: 'none',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: 3,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1, paddingStart: spacing.xs },
}));
