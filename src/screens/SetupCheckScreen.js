import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button';
import Card from '../components/Card';
import LightPreview from '../components/light/LightPreview';
import RotatedView from '../components/RotatedView';
import Screen from '../components/Screen';
import SetupStepRow from '../components/SetupStepRow';
import useAppStateChange from '../hooks/useAppStateChange';
import useMeasuredSize from '../hooks/useMeasuredSize';
import useMotionMeasurement from '../hooks/useMotionMeasurement';
import useMotionTracking from '../hooks/useMotionTracking';
import useMountCorrection from '../hooks/useMountCorrection';
import useRideLifecycle from '../hooks/useRideLifecycle';
import useSetupSteps from '../hooks/useSetupSteps';
import useSoundOutput from '../hooks/useSoundOutput';
import useVoiceCommands from '../hooks/useVoiceCommands';
import { resumeRide, selectIsRideActive } from '../store/rideSlice';
import { selectLightProps } from '../store/selectLightProps';

const SETTINGS_DETAIL_KEYS = ['setup_brake_off', 'setup_voice_off', 'setup_voice_denied', 'setup_voice_language_missing'];

/** Runs a ride with Auto Direction on, and shows which of its parts have worked. */
const SetupCheckScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isActive = useSelector(selectIsRideActive);
  const lightProps = useSelector(selectLightProps);
  const [size, handleLayout] = useMeasuredSize();
  const { rotationDeg, noticeKey } = useMountCorrection(size);
  const [measurement, handleSample] = useMotionMeasurement();

  useRideLifecycle();
  useSoundOutput(isActive);
  useMotionTracking({ autoDirection: true, onSample: handleSample });
  useVoiceCommands();
  useAppStateChange((appState) => {
    if (appState === 'active') dispatch(resumeRide());
  });

  const { steps, currentId } = useSetupSteps({ measurement, mountNoticeKey: noticeKey });
  const isComplete = steps.every(({ status }) => status === 'passed' || status === 'not_applicable');
  const closeScreen = () => navigation.goBack();
  const openSettings = () => navigation.popTo('Tabs', { screen: 'Settings' });

  return (
    <View style={styles.screen} onLayout={handleLayout}>
      <RotatedView size={size} rotationDeg={rotationDeg}>
        <Screen
          title={t('setup_title')}
          subtitle={t(isComplete ? 'setup_complete' : 'setup_subtitle')}
          onBack={closeScreen}
          preview={<LightPreview {...lightProps} />}
          footer={<Button variant={isComplete ? 'primary' : 'secondary'} label={t('done')} onPress={closeScreen} />}
        >
          <Card>
            {steps.map((step) => (
              <SetupStepRow
                key={step.id}
                step={step}
                isCurrent={step.id === currentId}
                onPress={SETTINGS_DETAIL_KEYS.includes(step.detailKey) ? openSettings : undefined}
              />
            ))}
          </Card>
        </Screen>
      </RotatedView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default SetupCheckScreen;
