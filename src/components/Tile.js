import { StyleSheet, useWindowDimensions } from 'react-native';
import { COLORS, SIZES } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

// Room for the longest one-word label at the default font size.
const LABEL_MIN_WIDTH_PT = 56;

/** Tiles in a ButtonRow have equal widths, and wrap when large text needs more. */
const Tile = ({ icon, label, isSelected, ...touchableProps }) => {
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? COLORS.accent : COLORS.text;

  return (
    <Touchable
      label={label}
      style={[styles.tile, { flexBasis: LABEL_MIN_WIDTH_PT * fontScale }, isSelected && styles.selected]}
      {...touchableProps}
    >
      <Icon name={icon} size={28} color={color} />
      <AppText variant="smallLabel" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 72,
    padding: 6,
    borderWidth: 2,
    borderColor: COLORS.card,
    borderRadius: SIZES.cardRadius,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentSurface },
  label: { textAlign: 'center' },
});

export default Tile;
