import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS } from '../../config/theme';
import Row from '../Row';

const THUMB_TRAVEL_PT = 20;
const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: 150 };

/** The whole row is the switch, because a platform switch alone is smaller than the minimum touch target. */
const ToggleRow = ({ rowProps, value, onChange }) => {
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, THUMB_TRANSITION, { transform: [{ translateX: value ? THUMB_TRAVEL_PT : 0 }] }]} />
    </View>
  );

  return <Row {...rowProps} role="switch" aria-checked={value} accessory={toggle} onPress={() => onChange(!value)} />;
};

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderRadius: 16, backgroundColor: COLORS.control },
  trackOn: { backgroundColor: COLORS.accent },
  thumb: { width: 28, height: 28, borderRadius: 14, backgroundColor: COLORS.text },
});

export default ToggleRow;
