import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: COLORS.accent, color: COLORS.background, flexGrow: 4, textVariant: 'button' },
  selected: { backgroundColor: COLORS.accentSurface, borderColor: COLORS.accent, color: COLORS.accent, flexGrow: 4, textVariant: 'button' },
  secondary: { backgroundColor: COLORS.border, color: COLORS.text, flexGrow: 1, textVariant: 'label' },
  danger: { backgroundColor: COLORS.dangerSurface, color: COLORS.danger, flexGrow: 1, textVariant: 'label' },
};

/** Belongs in a ButtonRow, where a primary button takes most of the spare width. */
const Button = ({ label, icon, variant = 'primary', isBusy = false, ...touchableProps }) => {
  const { color, textVariant, ...variantStyle } = VARIANTS[variant];

  return (
    <Touchable label={label} aria-busy={isBusy} style={[styles.button, variantStyle]} {...touchableProps}>
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant={textVariant} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.buttonHeight,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: SIZES.buttonHeight / 2,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
