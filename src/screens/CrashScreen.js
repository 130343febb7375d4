import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import MessagePanel from '../components/MessagePanel';
import { COLORS } from '../config/theme';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();

  return (
    <MessagePanel
      icon="alert-triangle"
      iconColor={COLORS.accent}
      title={t('crash_title')}
      text={t('crash_text')}
      backgroundColor={COLORS.background}
    >
      <Button icon="refresh-cw" label={t('crash_restart')} onPress={() => resetErrorBoundary()} />
    </MessagePanel>
  );
};

export default CrashScreen;
