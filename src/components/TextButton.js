import { StyleSheet } from 'react-native';
import { COLORS } from '../config/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const TextButton = ({ text, label = text, onPress }) => (
  <Touchable label={label} onPress={onPress} style={styles.button}>
    <AppText variant="smallLabel" color={COLORS.accent}>
      {text}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center', marginLeft: 'auto' },
});

export default TextButton;
