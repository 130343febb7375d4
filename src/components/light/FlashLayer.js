import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

// Each repetition of an animation rounds up to a whole frame, so one repetition spans many flashes.
const FLASHES_PER_REPETITION = 10000;

/** Shows `children` as a 50% square wave on the UI thread, lit on the first frame after mounting. */
const FlashLayer = ({ flashHz, children }) => {
  const flashCount = useSharedValue(0);

  useEffect(() => {
    const duration = (FLASHES_PER_REPETITION * 1000) / flashHz;
    const ramp = withTiming(FLASHES_PER_REPETITION, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
    // The flash is the signal, so it ignores the system's Reduce Motion setting.
    flashCount.set(withRepeat(ramp, -1, false, undefined, ReduceMotion.Never));
    return () => cancelAnimation(flashCount);
  }, [flashCount, flashHz]);

  const flashStyle = useAnimatedStyle(() => ({ opacity: flashCount.get() % 1 < 0.5 ? 1 : 0 }));

  return (
    <Animated.View testID="flash-layer" style={[StyleSheet.absoluteFill, flashStyle]}>
      {children}
    </Animated.View>
  );
};

export default FlashLayer;
