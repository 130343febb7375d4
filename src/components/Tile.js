import { StyleSheet } from 'react-native';
import { COLORS, SIZES } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One of `columnCount` equal tiles in a ButtonRow. */
const Tile = ({ icon, label, isSelected, columnCount, ...touchableProps }) => {
  const color = isSelected ? COLORS.accent : COLORS.text;
  // The minimum width leaves room for the gaps; flexGrow shares out the rest.
  const minWidth = `${100 / columnCount - 4}%`;

  return (
    <Touchable label={label} style={[styles.tile, { minWidth }, isSelected && styles.selected]} {...touchableProps}>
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
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 72,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: COLORS.card,
    borderRadius: SIZES.cardRadius,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.accent, backgroundColor: COLORS.accentSurface },
  label: { textAlign: 'center' },
});

export default Tile;
