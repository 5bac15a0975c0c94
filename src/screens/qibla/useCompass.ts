import { useIsFocused } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useEffect, useRef, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { createHeadingFilter, FILTER_INTERVAL_MS } from '../../domain/qibla/createHeadingFilter';
import { calculateTurn } from '../../domain/qibla/degrees';
import type { CompassReading } from '../../domain/qibla/types';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useServices } from '../../hooks/useRuntime';
import { useReduceMotion } from '../../theme';

/** Limits React renders to five a second. */
const STEPS_PER_RENDER = 200 / FILTER_INTERVAL_MS;
const STEP_TIMING = { duration: FILTER_INTERVAL_MS, easing: Easing.linear };

interface Compass {
  reading: CompassReading;
  /** The magnetic heading, not wrapped at 360°, so that an animation takes the shorter arc. */
  animatedHeading: SharedValue<number>;
}

/** Runs the sensor while the screen has focus and the app is in the foreground. */
export function useCompass(): Compass {
  const { headingSource } = useServices();
  const isFocused = useIsFocused();
  const isActive = useIsInForeground() && isFocused;
  const shouldReduceMotion = useReduceMotion();
  const [reading, setReading] = useState<CompassReading>({ status: 'calibrating' });
  const animatedHeading = useSharedValue(0);
  const unwrappedHeading = useRef(0);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const filter = createHeadingFilter();
    let stepCount = 0;

    function rotateDial(magneticHeading: number): void {
      const target =
        unwrappedHeading.current + calculateTurn(unwrappedHeading.current, magneticHeading);
      unwrappedHeading.current = target;
      animatedHeading.set(shouldReduceMotion ? target : withTiming(target, STEP_TIMING));
    }

    const intervalId = setInterval(() => {
      const next = filter.advanceReading();
      if (next.status === 'working') {
        rotateDial(next.magneticHeading);
      }
      stepCount += 1;
      if (stepCount % STEPS_PER_RENDER === 0) {
        setReading(previous => (dequal(previous, next) ? previous : next));
      }
    }, FILTER_INTERVAL_MS);
    const unsubscribe = headingSource.subscribe({
      onSample: filter.setSample,
      onUnavailable: filter.setUnavailable,
    });
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [isActive, headingSource, animatedHeading, shouldReduceMotion]);

  return { reading, animatedHeading };
}
