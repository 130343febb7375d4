import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';

/** A message with an optional `action` control. */
const Notice = ({ icon, text, action, maxFontSizeMultiplier }) => (
  <View style={styles.notice}>
    <Icon name={icon} size={20} color={COLORS.accent} />
    <AppText role="alert" variant="detail" color={COLORS.text} maxFontSizeMultiplier={maxFontSizeMultiplier} style={styles.text}>
      {text}
    </AppText>
    {action}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SIZES.gap,
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 16,
    backgroundColor: COLORS.card,
  },
  // An action that would leave the text less than this width wraps below it.
  text: { flexGrow: 1, flexBasis: '54%', paddingVertical: 6 },
});

export default Notice;
