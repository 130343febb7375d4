import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { COLORS } from '../config/theme';
import { selectSettings } from '../store/settingsSlice';
import { PHRASES } from '../voice/phrases';
import Icon from './Icon';
import Row from './Row';

const STATUS_ICONS = {
  waiting: { icon: 'circle', iconColor: COLORS.secondaryText },
  passed: { icon: 'check-circle', iconColor: COLORS.success },
  failed: { icon: 'alert-circle', iconColor: COLORS.danger },
  not_applicable: { icon: 'minus-circle', iconColor: COLORS.secondaryText },
};
const CURRENT_ICON = { icon: 'disc', iconColor: COLORS.accent };

/** With `onPress` the row leads to the setting that the step depends on. */
const SetupStepRow = ({ step: { id, status, detailKey, values }, isCurrent, onPress }) => {
  const { t } = useTranslation();
  const { profile, voiceLang } = useSelector(selectSettings);

  const title = t(`setup_${id}`, { context: profile, phrase: PHRASES[voiceLang].right });
  const detail = t(detailKey, { context: profile, ...values });

  return (
    <Row
      {...(isCurrent ? CURRENT_ICON : STATUS_ICONS[status])}
      testID={`setup-step-${id}`}
      accessible
      aria-label={`${title}. ${t(`setup_status_${status}`)}. ${detail}`}
      title={title}
      titleColor={status === 'not_applicable' ? COLORS.secondaryText : undefined}
      detail={detail}
      accessory={onPress && <Icon name="chevron-right" />}
      onPress={onPress}
    />
  );
};

export default SetupStepRow;
