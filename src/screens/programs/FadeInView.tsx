import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationsMs, useReduceMotion } from '../../theme';

/** Fills its parent and fades in when mounted. */
export function FadeInView({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(useReduceMotion() ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.standard }));
  }, [opacity]);
  return <Animated.View style={[styles.fill, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
