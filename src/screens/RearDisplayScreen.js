import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import DisplayContent from '../components/display/DisplayContent';
import SignalSurface from '../components/display/SignalSurface';
import RotatedView from '../components/RotatedView';
import { LIGHT_COLORS } from '../config/theme';
import { rotateSize } from '../helpers/displayRotation';
import useBatteryAlerts from '../hooks/useBatteryAlerts';
import useMaxBrightness from '../hooks/useMaxBrightness';
import useMeasuredSize from '../hooks/useMeasuredSize';
import useMotionTracking from '../hooks/useMotionTracking';
import useMountCorrection from '../hooks/useMountCorrection';
import useRideLifecycle from '../hooks/useRideLifecycle';
import useSignalGestures from '../hooks/useSignalGestures';
import useSoundOutput from '../hooks/useSoundOutput';
import useVoiceCommands from '../hooks/useVoiceCommands';
import { selectRideStatus, stopRide } from '../store/rideSlice';
import { selectSettings } from '../store/settingsSlice';

const RearDisplayScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { autoDirection, touchLockEnabled } = useSelector(selectSettings);
  const status = useSelector(selectRideStatus);
  const [size, handleLayout] = useMeasuredSize();
  const { rotationDeg, noticeKey } = useMountCorrection(size);
  const { hold, doubleTap } = useSignalGestures({ size, rotationDeg, isEnabled: status === 'active' && !touchLockEnabled });

  useRideLifecycle();
  useMaxBrightness();
  useSoundOutput(status === 'active');
  useMotionTracking({ autoDirection });
  useVoiceCommands();
  useBatteryAlerts();

  // Only Stop ends a ride. Android Back would bypass its 2 s hold.
  usePreventRemove(status !== 'idle', () => {});
  const handleStop = useCallback(() => dispatch(stopRide()), [dispatch]);

  useEffect(() => {
    if (status === 'idle') navigation.goBack();
  }, [navigation, status]);

  const isPaused = status === 'paused';

  return (
    <GestureDetector gesture={doubleTap}>
      <View testID="rear-display" collapsable={false} style={styles.screen} onLayout={handleLayout}>
        <StatusBar hidden />
        <SignalSurface holdGesture={hold} isPaused={isPaused} onStop={handleStop} />
        <RotatedView size={size} rotationDeg={rotationDeg}>
          <DisplayContent size={rotateSize(size, rotationDeg)} isPaused={isPaused} mountNoticeKey={noticeKey} onStop={handleStop} />
        </RotatedView>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: LIGHT_COLORS.background },
});

export default RearDisplayScreen;
