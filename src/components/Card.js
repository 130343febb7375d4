import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../config/theme';
import AppText from './AppText';

/** A group of Rows under an optional `title`. */
const Card = ({ title, children }) => (
  <View>
    {title && (
      <AppText role="heading" variant="smallLabel" color={COLORS.secondaryText} style={styles.title}>
        {title}
      </AppText>
    )}
    <View style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </View>
  </View>
);

const styles = StyleSheet.create({
  title: { marginTop: 4, marginBottom: 8, marginHorizontal: 4 },
  card: { overflow: 'hidden', borderRadius: SIZES.cardRadius, backgroundColor: COLORS.card },
  // Each row draws a divider above itself. This offset clips the first one.
  rows: { marginTop: -1 },
});

export default Card;
