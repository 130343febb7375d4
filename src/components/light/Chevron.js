import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { CHEVRON_POINTS, CHEVRON_STROKE_WIDTH } from '../../config/chevronShape';

const Chevron = ({ side, color, testID }) => (
  <View testID={testID} style={StyleSheet.absoluteFill}>
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Polygon points={CHEVRON_POINTS[side]} fill={color} stroke={color} strokeWidth={CHEVRON_STROKE_WIDTH} strokeLinejoin="round" />
    </Svg>
  </View>
);

export default Chevron;
