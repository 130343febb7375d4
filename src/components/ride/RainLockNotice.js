import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import useVoiceAccess from '../../hooks/useVoiceAccess';
import { changeSettings, selectSettings } from '../../store/settingsSlice';
import { isLanguageMissing, isPermissionRefused } from '../../helpers/voiceAccess';
import Notice from '../Notice';
import TextButton from '../TextButton';

const RainLockNotice = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { voiceEnabled, autoDirection } = useSelector(selectSettings);
  const { permissions, languageStatus } = useVoiceAccess();

  const canUseVoice = voiceEnabled && !isLanguageMissing(languageStatus) && !isPermissionRefused(permissions);
  const canSignal = canUseVoice || autoDirection;

  return (
    <Notice
      icon={canSignal ? 'cloud-rain' : 'alert-triangle'}
      text={t(canSignal ? 'notice_rain_lock' : 'notice_rain_lock_no_signals')}
      action={
        <TextButton
          text={t('turn_off')}
          label={t('rain_lock_turn_off')}
          onPress={() => dispatch(changeSettings({ touchLockEnabled: false }))}
        />
      }
    />
  );
};

export default RainLockNotice;
