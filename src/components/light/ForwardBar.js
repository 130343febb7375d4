import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { cancelAnimation, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { LIGHT_COLORS } from '../../config/theme';

const PULSE_HALF_PERIOD_MS = 650;
const PULSE_MIN_OPACITY = 0.6;

const ForwardBar = ({ width, isPulsing }) => {
  const opacity = useSharedValue(1);

  useEffect(() => {
    if (!isPulsing) return undefined;
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_HALF_PERIOD_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [isPulsing, opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View testID="forward-bar" style={[styles.bar, { width, borderRadius: width / 2 }, pulseStyle]}>
      <View style={styles.core} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  bar: { height: '66%', alignItems: 'center', justifyContent: 'center', backgroundColor: LIGHT_COLORS.forwardBar },
  // The core is thin because white to the rear means reversing.
  core: { width: '16%', height: '78%', borderRadius: 3, backgroundColor: LIGHT_COLORS.forwardCore },
});

export default ForwardBar;
