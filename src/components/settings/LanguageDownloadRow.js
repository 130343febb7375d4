import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { COLORS } from '../../config/theme';
import { useDevice } from '../../context/DeviceContext';
import Row from '../Row';
import TextButton from '../TextButton';

const ACTION_KEYS = { missing: 'download', pending: 'check_again', failed: 'try_again' };

/** Offers Android's own download of the offline model for `voiceLang`. */
const LanguageDownloadRow = ({ voiceLang }) => {
  const { t } = useTranslation();
  const { speech } = useDevice();
  // 'missing', 'downloading', 'pending' (Android finishes it later), 'installed' or 'failed'
  const [status, setStatus] = useState('missing');

  const downloadLanguage = async () => {
    setStatus('downloading');
    setStatus(await speech.downloadLanguage(voiceLang).catch(() => 'failed'));
  };

  if (status === 'installed')
    return <Row icon="check-circle" iconColor={COLORS.success} title={t('language_installed')} aria-live="polite" />;

  const accessory =
    status === 'downloading' ? (
      <ActivityIndicator color={COLORS.accent} />
    ) : (
      <TextButton text={t(ACTION_KEYS[status])} onPress={downloadLanguage} />
    );

  return (
    <Row
      icon={status === 'failed' ? 'alert-circle' : 'download'}
      iconColor={status === 'failed' ? COLORS.danger : COLORS.accent}
      title={t('language_download')}
      detail={t(`language_download_${status}`)}
      accessory={accessory}
      aria-live="polite"
    />
  );
};

export default LanguageDownloadRow;
