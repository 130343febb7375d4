import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, ReduceMotion, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { COLORS, DISPLAY_MAX_FONT_SCALE, LIGHT_COLORS, SIZES } from '../../config/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Pill from '../Pill';

const STOP_DURATION_MS = 2000;
const STOP_MAX_DRIFT_PT = 80;

/** Calls `onStop` after a 2 s hold, and fills from the left meanwhile. */
const StopControl = ({ onStop }) => {
  const { t } = useTranslation();
  const progress = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId('stop')
        .minDuration(STOP_DURATION_MS)
        .maxDistance(STOP_MAX_DRIFT_PT)
        .shouldCancelWhenOutside(false)
        .runOnJS(true)
        .onBegin(() => progress.set(withTiming(1, { duration: STOP_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never })))
        .onStart(() => onStop())
        .onFinalize(() => progress.set(0)),
    [onStop, progress]
  );

  const progressStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t('action_stop')}
        // TalkBack's double tap sends the action, and VoiceOver's calls onAccessibilityTap.
        accessibilityActions={[{ name: 'activate', label: t('action_stop') }]}
        onAccessibilityTap={() => onStop()}
        onAccessibilityAction={() => onStop()}
        collapsable={false}
        style={styles.target}
      >
        <Pill>
          <Animated.View style={[styles.progress, progressStyle]} />
          <Icon name="stop-circle" size={17} color={COLORS.text} />
          <AppText variant="detail" color={COLORS.text} maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}>
            {t('stop_hold')}
          </AppText>
        </Pill>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // The padding is part of the target, so that a near miss does not start a signal.
  target: { justifyContent: 'center', minHeight: SIZES.touchTarget + 4, paddingHorizontal: 8 },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: LIGHT_COLORS.tailFill },
});

export default StopControl;
