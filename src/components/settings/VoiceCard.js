import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { COLORS } from '../../config/theme';
import useVoiceAccess from '../../hooks/useVoiceAccess';
import { selectSettings } from '../../store/settingsSlice';
import Card from '../Card';
import Row from '../Row';
import LanguageDownloadRow from './LanguageDownloadRow';
import PermissionsRow from './PermissionsRow';
import PhrasesRow from './PhrasesRow';
import SettingRow from './SettingRow';

const VoiceCard = () => {
  const { t } = useTranslation();
  const { voiceLang } = useSelector(selectSettings);
  const { permissions, languageStatus } = useVoiceAccess();

  return (
    <Card title={t('section_voice')}>
      <SettingRow name="voiceEnabled" />
      <SettingRow name="voiceLang" />
      {languageStatus === 'downloadable' && <LanguageDownloadRow key={voiceLang} voiceLang={voiceLang} />}
      {languageStatus === 'unsupported' && (
        <Row icon="mic-off" iconColor={COLORS.accent} title={t('notice_voice_language_missing')} detail={t('language_unsupported')} />
      )}
      <PhrasesRow voiceLang={voiceLang} />
      <PermissionsRow permissions={permissions} />
    </Card>
  );
};

export default VoiceCard;
