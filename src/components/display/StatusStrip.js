import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { PROFILE_ICONS } from '../../config/settingFields';
import { COLORS, DISPLAY_MAX_FONT_SCALE } from '../../config/theme';
import { selectIsRideActive, selectRide } from '../../store/rideSlice';
import { selectSettings } from '../../store/settingsSlice';
import { selectSignal } from '../../store/signalSlice';
import AppText from '../AppText';
import Icon from '../Icon';
import Pill from '../Pill';

const ICON_SIZE = 17;
const MICROPHONE_ICONS = {
  off: { name: 'mic-off', color: COLORS.secondaryText },
  listening: { name: 'mic', color: COLORS.success },
  unavailable: { name: 'mic-off', color: COLORS.accent },
};

const selectMicrophoneState = (state) => {
  const { voiceStatus } = selectRide(state);
  if (!selectIsRideActive(state) || voiceStatus === 'off' || voiceStatus === 'reconnecting') return 'off';
  return voiceStatus === 'listening' ? 'listening' : 'unavailable';
};

const selectActiveSource = (state) => (selectSignal(state).mode === 'none' ? null : selectSignal(state).source);

const StatusIcon = ({ label, ...iconProps }) => (
  <View accessible role="img" aria-label={label}>
    <Icon size={ICON_SIZE} {...iconProps} />
  </View>
);

const StatusStrip = () => {
  const { t } = useTranslation();
  const { profile, touchLockEnabled } = useSelector(selectSettings);
  const microphoneState = useSelector(selectMicrophoneState);
  const source = useSelector(selectActiveSource);

  return (
    <Pill style={styles.strip}>
      <Icon name={PROFILE_ICONS[profile]} size={ICON_SIZE} />
      <AppText variant="detail" numberOfLines={1} maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE} style={styles.profile}>
        {t(`profile_${profile}_short`)}
      </AppText>
      <StatusIcon label={t(`microphone_${microphoneState}`)} {...MICROPHONE_ICONS[microphoneState]} />
      {touchLockEnabled && <StatusIcon label={t('rain_lock_on')} name="lock" />}
      {source && (
        <AppText variant="detail" color={COLORS.text} maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE}>
          {t(`source_${source}`)}
        </AppText>
      )}
    </Pill>
  );
};

const styles = StyleSheet.create({
  strip: { flexShrink: 1, pointerEvents: 'none' },
  profile: { flexShrink: 1 },
});

export default StatusStrip;
