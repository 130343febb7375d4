import { StyleSheet, Text } from 'react-native';
import { COLORS, FONTS } from '../config/theme';

const MAX_FONT_SCALE = 2;

/** `variant` names one of the styles below. */
const AppText = ({ variant = 'body', color, maxFontSizeMultiplier = MAX_FONT_SCALE, style, ...textProps }) => (
  <Text maxFontSizeMultiplier={maxFontSizeMultiplier} style={[styles[variant], color && { color }, style]} {...textProps} />
);

// Thai stacks marks above and below its letters. A line height under 1.5 times the font size clips them.
const createTextStyle = (fontFamily, fontSize, color) => ({ fontFamily, fontSize, lineHeight: Math.ceil(fontSize * 1.5), color });

const styles = StyleSheet.create({
  title: createTextStyle(FONTS.semiBold, 30, COLORS.text),
  heading: createTextStyle(FONTS.semiBold, 21, COLORS.text),
  button: createTextStyle(FONTS.semiBold, 18, COLORS.text),
  label: createTextStyle(FONTS.medium, 16, COLORS.text),
  smallLabel: createTextStyle(FONTS.medium, 14, COLORS.text),
  body: createTextStyle(FONTS.regular, 15, COLORS.secondaryText),
  detail: createTextStyle(FONTS.regular, 13, COLORS.secondaryText),
});

export default AppText;
