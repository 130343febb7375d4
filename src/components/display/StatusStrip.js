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

const StatusText = (textProps) => (
  <AppText variant="detail" numberOfLines={1} maxFontSizeMultiplier={DISPLAY_MAX_FONT_SCALE} {...textProps} />
);

const StatusStrip = ({ isNarrow }) => {
  const { t } = useTranslation();
  const { profile, touchLockEnabled } = useSelector(selectSettings);
  const microphoneState = useSelector(selectMicrophoneState);
  const source = useSelector(selectActiveSource);
  const profileName = t(`profile_${profile}_short`);

  return (
    <Pill style={styles.strip}>
      {isNarrow ? (
        <StatusIcon label={profileName} name={PROFILE_ICONS[profile]} />
      ) : (
        <>
          <Icon name={PROFILE_ICONS[profile]} size={ICON_SIZE} />
          <StatusText style={styles.profile}>{profileName}</StatusText>
        </>
      )}
      <StatusIcon label={t(`microphone_${microphoneState}`)} {...MICROPHONE_ICONS[microphoneState]} />
      {touchLockEnabled && <StatusIcon label={t('rain_lock_on')} name="lock" />}
      {source && (
        <StatusText color={COLORS.text} style={styles.source}>
          {t(`source_${source}`)}
        </StatusText>
      )}
    </Pill>
  );
};

const styles = StyleSheet.create({
  strip: { flexShrink: 1, pointerEvents: 'none' },
  profile: { flexShrink: 1 },
  source: { flexShrink: 0 },
});

export default StatusStrip;
