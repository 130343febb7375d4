import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../../config/theme';
import AppText from '../AppText';
import Row from '../Row';

const STEP_COUNT_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_COUNT_BY_ACTION).map((name) => ({ name }));

const RangeRow = ({ field: { min, max, step, fractionDigits, valueKey }, rowProps, value, onChange }) => {
  const { t } = useTranslation();
  const valueText = t(valueKey, { value: value.toFixed(fractionDigits) });

  // The native slider reports single-precision values such as 1.2000000477.
  const changeValue = (nextValue) => onChange(Number(Math.min(max, Math.max(min, nextValue)).toFixed(fractionDigits)));

  return (
    <Row {...rowProps} accessory={<AppText variant="label">{valueText}</AppText>}>
      {/* Screen readers adjust this view, because the iOS slider does not pass their actions on. */}
      <View
        accessible
        role="slider"
        aria-label={rowProps.title}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => changeValue(value + step * STEP_COUNT_BY_ACTION[nativeEvent.actionName])}
        style={styles.control}
      >
        <Slider
          testID={valueKey}
          importantForAccessibility="no"
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={changeValue}
          tapToSeek
          minimumTrackTintColor={COLORS.accent}
          maximumTrackTintColor={COLORS.control}
          thumbTintColor={COLORS.text}
          thumbSize={26}
          style={styles.slider}
        />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  control: { marginVertical: -6 },
  // In a row the Android slider, which has no height of its own, stretches to the full touch target.
  slider: { flexDirection: 'row', height: SIZES.touchTarget },
});

export default RangeRow;
