import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDispatch, useSelector } from 'react-redux';
import useSignalAnnouncements from '../../hooks/useSignalAnnouncements';
import { createCommandAction, selectSignalMode } from '../../store/signalSlice';

const COMMANDS = ['left', 'right', 'hazard', 'cancel'];

/** The invisible full-screen control that takes holds and offers the same commands to a screen reader. */
const SignalSurface = ({ holdGesture, isPaused, onStop }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const mode = useSelector(selectSignalMode);

  useSignalAnnouncements(mode);

  const actionNames = isPaused ? ['stop'] : [...COMMANDS, 'stop'];

  const handleAccessibilityAction = ({ nativeEvent: { actionName } }) => {
    if (actionName === 'stop') onStop();
    else if (actionNames.includes(actionName)) dispatch(createCommandAction(actionName, 'manual'));
  };

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="img"
        aria-label={t('rear_light')}
        aria-valuetext={t(`light_state_${mode}`)}
        accessibilityActions={actionNames.map((name) => ({ name, label: t(`action_${name}`) }))}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
};

export default SignalSurface;
