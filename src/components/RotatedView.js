import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { isQuarterTurn, rotateInsets, rotateSize } from '../helpers/displayRotation';

/** Covers a parent of `size` with `children` rotated clockwise by `rotationDeg`, and rotates the safe-area insets to match. */
const RotatedView = ({ size, rotationDeg, children }) => {
  const insets = useSafeAreaInsets();
  const sizeStyle = isQuarterTurn(rotationDeg) ? rotateSize(size, rotationDeg) : styles.fullSize;

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View testID="rotated-view" style={[styles.content, sizeStyle, { transform: [{ rotate: `${rotationDeg}deg` }] }]}>
        <SafeAreaInsetsContext value={rotateInsets(insets, rotationDeg)}>{children}</SafeAreaInsetsContext>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'box-none' },
  content: { pointerEvents: 'box-none' },
  fullSize: { width: '100%', height: '100%' },
});

export default RotatedView;
