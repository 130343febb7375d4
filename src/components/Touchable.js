import { Pressable, StyleSheet } from 'react-native';
import { OPACITY, SIZES } from '../config/theme';

/** The base of every tappable control: the minimum target size, and the pressed and disabled states. */
const Touchable = ({ role = 'button', label, disabled = false, style, ...pressableProps }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});

export default Touchable;
