import { useTranslation } from 'react-i18next';
import { COLORS } from '../../config/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Pill from '../Pill';

const BatteryBadge = ({ percent, isCharging, isLow }) => {
  const { t } = useTranslation();
  const color = isLow ? COLORS.accent : COLORS.secondaryText;

  return (
    <Pill accessible role="img" aria-label={t(isCharging ? 'battery_level_charging' : 'battery_level', { percent })}>
      <Icon name={isCharging ? 'battery-charging' : 'battery'} size={16} color={color} />
      <AppText variant="detail" color={color} maxFontSizeMultiplier={1.5}>
        {percent}%
      </AppText>
    </Pill>
  );
};

export default BatteryBadge;
