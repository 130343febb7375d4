import { StyleSheet, View } from 'react-native';
import { SIZES } from '../config/theme';

/** Buttons or tiles side by side. They wrap when large text does not fit. */
const ButtonRow = (viewProps) => <View style={styles.row} {...viewProps} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZES.gap },
});

export default ButtonRow;
