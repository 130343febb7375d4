import { StyleSheet, View } from 'react-native';

/** Places the chevrons around `lamp`: beside it, or in a row above and a row below it when `isStacked`. */
const LightGrid = ({ isStacked, gap, left, right, lamp }) => {
  if (!isStacked) {
    return (
      <View style={[styles.row, { gap }]}>
        <View style={styles.chevronCell}>{left}</View>
        <View style={styles.lampCell}>{lamp}</View>
        <View style={styles.chevronCell}>{right}</View>
      </View>
    );
  }

  const chevronRow = (
    <View style={[styles.row, { gap: gap / 2 }]}>
      <View style={styles.cell}>{left}</View>
      <View style={styles.cell}>{right}</View>
    </View>
  );

  return (
    <View style={[styles.cell, { gap }]}>
      {chevronRow}
      <View style={styles.cell}>{lamp}</View>
      {chevronRow}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
  chevronCell: { flex: 7 },
  lampCell: { flex: 5 },
});

export default LightGrid;
