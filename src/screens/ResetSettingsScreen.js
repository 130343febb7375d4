import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import MessagePanel from '../components/MessagePanel';
import { COLORS } from '../config/theme';
import { resetSettings } from '../store/settingsSlice';

const ResetSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const handleReset = () => {
    dispatch(resetSettings());
    navigation.goBack();
  };

  return (
    <MessagePanel
      icon="rotate-ccw"
      iconColor={COLORS.danger}
      title={t('reset_title')}
      text={t('reset_text')}
      backgroundColor={COLORS.scrim}
    >
      <Button variant="secondary" label={t('cancel')} onPress={() => navigation.goBack()} />
      <Button variant="danger" label={t('reset')} onPress={handleReset} />
    </MessagePanel>
  );
};

export default ResetSettingsScreen;
