import { StyleSheet, View } from 'react-native';
import { COLORS } from '../config/theme';

const Pill = ({ style, ...viewProps }) => <View style={[styles.pill, style]} {...viewProps} />;

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: 34,
    paddingHorizontal: 12,
    overflow: 'hidden',
    borderRadius: 17,
    backgroundColor: COLORS.card,
  },
});

export default Pill;
