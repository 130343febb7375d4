import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import Card from '../components/Card';
import LightPreview from '../components/light/LightPreview';
import Row from '../components/Row';
import Screen from '../components/Screen';
import { COLORS } from '../config/theme';
import { changeSettings } from '../store/settingsSlice';

const ADVICE = [
  { icon: 'shield', key: 'safety_aid' },
  { icon: 'smartphone', key: 'safety_mount' },
  { icon: 'eye', key: 'safety_visibility' },
];

/** The first screen until it is acknowledged, and a review opened from Settings afterwards. */
const SafetyNoticeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isReview = route.name === 'SafetyReview';

  const closeReview = () => navigation.goBack();
  const acknowledgeNotice = () => dispatch(changeSettings({ safetyAcknowledged: true }));

  return (
    <Screen
      overline={isReview ? undefined : t('app_name')}
      title={t(isReview ? 'safety_review_title' : 'safety_title')}
      onBack={isReview ? closeReview : undefined}
      preview={<LightPreview mode="hazard" />}
      footer={<Button label={t('safety_acknowledge')} onPress={isReview ? closeReview : acknowledgeNotice} />}
    >
      <Card>
        {ADVICE.map(({ icon, key }) => (
          <Row key={key} icon={icon} iconColor={COLORS.accent} title={t(key)} detail={t(`${key}_detail`)} />
        ))}
      </Card>
    </Screen>
  );
};

export default SafetyNoticeScreen;
