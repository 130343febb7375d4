import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../config/theme';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

const ChoiceRow = ({ field: { options }, rowProps, value, onChange }) => {
  const { t } = useTranslation();
  // Equal segments, which wrap when large text does not fit.
  const minWidth = `${Math.floor(100 / options.length) - 3}%`;

  return (
    <Row {...rowProps}>
      <View role="radiogroup" aria-label={rowProps.title} style={styles.segments}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={t(option.labelKey)}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, { minWidth }]}
            >
              <View style={[styles.segmentFill, isSelected && styles.selectedFill]}>
                <AppText variant="smallLabel" color={isSelected ? COLORS.text : COLORS.secondaryText}>
                  {t(option.labelKey)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 14, backgroundColor: COLORS.background },
  segment: { flexGrow: 1, padding: 3 },
  segmentFill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3, borderRadius: 11 },
  selectedFill: { backgroundColor: COLORS.control },
});

export default ChoiceRow;
