import { PanResponder, type GestureResponderHandlers } from 'react-native';
import { useLocale } from '../../hooks/useLocale';

const CAPTURE_DISTANCE = 16;
const SWIPE_DISTANCE = 56;

/** Reports a horizontal swipe: 1 towards the next page in the reading direction, else -1. */
export function useSwipeHandlers(onSwipe: (direction: 1 | -1) => void): GestureResponderHandlers {
  const { isRtl } = useLocale();
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
      Math.abs(dx) > Math.max(CAPTURE_DISTANCE, 2 * Math.abs(dy)),
    onPanResponderRelease: (_, { dx }) => {
      if (Math.abs(dx) >= SWIPE_DISTANCE) {
        onSwipe(dx > 0 === isRtl ? 1 : -1);
      }
    },
  }).panHandlers;
}
