import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { COLORS, SIZES } from '../config/theme';

// Every other name is a Feather icon.
const MATERIAL_ICON_NAMES = ['bike', 'run', 'car-brake-alert', 'vibrate', 'play'];

const Icon = ({ name, size = SIZES.icon, color = COLORS.secondaryText }) => {
  const IconSet = MATERIAL_ICON_NAMES.includes(name) ? MaterialCommunityIcons : Feather;
  return <IconSet aria-hidden name={name} size={size} color={color} />;
};

export default Icon;
