import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Icon from '../components/Icon';
import Row from '../components/Row';
import SaveFailureNotice from '../components/SaveFailureNotice';
import Screen from '../components/Screen';
import SettingRow from '../components/settings/SettingRow';
import VoiceCard from '../components/settings/VoiceCard';
import { COLORS } from '../config/theme';
import { selectIsSaved } from '../store/storageSlice';

const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isSaved = useSelector(selectIsSaved);

  return (
    <Screen title={t('settings')} pinnedNotice={!isSaved && <SaveFailureNotice />}>
      <Card title={t('section_signals')}>
        <SettingRow name="flashHz" />
        <SettingRow name="signalTimeoutSec" />
        <SettingRow name="soundEnabled" />
        <SettingRow name="hapticsEnabled" />
      </Card>
      <VoiceCard />
      <Card title={t('section_motion')}>
        <SettingRow name="autoDirection" />
        <SettingRow name="autoSensitivity" />
        <SettingRow name="autoCancelEnabled" />
        <SettingRow name="brakeEnabled" />
      </Card>
      <Card title={t('section_display')}>
        <SettingRow name="orientation" />
        <SettingRow name="touchLockEnabled" />
      </Card>
      <Card title={t('app_name')}>
        <Row
          icon="shield"
          title={t('show_safety_notice')}
          accessory={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('SafetyReview')}
        />
        <Row
          icon="rotate-ccw"
          iconColor={COLORS.danger}
          title={t('reset_settings')}
          titleColor={COLORS.danger}
          onPress={() => navigation.navigate('ResetSettings')}
        />
      </Card>
      <AppText variant="detail" style={styles.privacyNote}>
        {t('privacy_note')}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  privacyNote: { padding: 8, textAlign: 'center' },
});

export default SettingsScreen;
