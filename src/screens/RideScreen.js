import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../components/Button';
import Card from '../components/Card';
import Notice from '../components/Notice';
import BatteryBadge from '../components/ride/BatteryBadge';
import ProfileSelector from '../components/ride/ProfileSelector';
import RainLockNotice from '../components/ride/RainLockNotice';
import TouchGuide from '../components/ride/TouchGuide';
import SaveFailureNotice from '../components/SaveFailureNotice';
import Screen from '../components/Screen';
import SettingRow from '../components/settings/SettingRow';
import { isBatteryLow } from '../helpers/batteryThresholds';
import useBatteryReading from '../hooks/useBatteryReading';
import useStartRide from '../hooks/useStartRide';
import { selectSettings } from '../store/settingsSlice';
import { selectIsSaved } from '../store/storageSlice';

const RideScreen = () => {
  const { t } = useTranslation();
  const { profile, voiceLang, touchLockEnabled } = useSelector(selectSettings);
  const isSaved = useSelector(selectIsSaved);
  const battery = useBatteryReading();
  const { openRideScreen, pendingRouteName } = useStartRide();

  const isLow = isBatteryLow(battery);
  const getStartProps = (routeName) => ({
    disabled: pendingRouteName !== null,
    isBusy: pendingRouteName === routeName,
    onPress: () => openRideScreen(routeName),
  });

  return (
    <Screen
      title={t(`ride_title_${profile}`)}
      accessory={battery.percent !== null && <BatteryBadge {...battery} isLow={isLow} />}
      notices={
        <>
          {touchLockEnabled && <RainLockNotice />}
          {!isSaved && <SaveFailureNotice />}
          {isLow && <Notice icon="battery" text={t('notice_battery_before_start', { percent: battery.percent })} />}
        </>
      }
      preview={<TouchGuide isTouchLocked={touchLockEnabled} />}
      footer={
        <>
          <Button variant="secondary" label={t('check_setup')} {...getStartProps('SetupCheck')} />
          <Button icon="play" label={t('start')} {...getStartProps('RearDisplay')} />
        </>
      }
    >
      <ProfileSelector />
      <Card>
        <SettingRow name="autoDirection" />
        <SettingRow name="voiceEnabled" detail={t(`voice_summary_${voiceLang}`)} />
        <SettingRow name="brakeEnabled" />
        <SettingRow name="orientation" />
      </Card>
    </Screen>
  );
};

export default RideScreen;
