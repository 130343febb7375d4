import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../../config/theme';
import AppText from '../AppText';
import Row from '../Row';

const RangeRow = ({ field: { min, max, step, fractionDigits, valueKey }, rowProps, value, onChange }) => {
  const { t } = useTranslation();
  const valueText = t(valueKey, { value: value.toFixed(fractionDigits) });

  return (
    <Row {...rowProps} accessory={<AppText variant="label">{valueText}</AppText>}>
      <Slider
        // Slider passes its props straight to the native view, which does not read the aria-* forms.
        accessibilityRole="adjustable"
        accessibilityLabel={rowProps.title}
        accessibilityValue={{ text: valueText }}
        minimumValue={min}
        maximumValue={max}
        step={step}
        value={value}
        // The native slider reports single-precision values such as 1.2000000477.
        onValueChange={(sliderValue) => onChange(Number(sliderValue.toFixed(fractionDigits)))}
        tapToSeek
        minimumTrackTintColor={COLORS.accent}
        maximumTrackTintColor={COLORS.control}
        thumbTintColor={COLORS.text}
        thumbSize={26}
        style={styles.slider}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  // In a row the Android slider, which has no height of its own, stretches to the full touch target.
  slider: { flexDirection: 'row', height: SIZES.touchTarget, marginVertical: -6 },
});

export default RangeRow;
