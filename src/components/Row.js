import { StyleSheet, View } from 'react-native';
import { COLORS, SIZES } from '../config/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** An icon, a title and a detail, with an `accessory` at the end and `children` below. With `onPress` the whole line is the control. */
const Row = ({ icon, iconColor, title, titleColor, detail, accessory, children, ...lineProps }) => {
  const Line = lineProps.onPress ? Touchable : View;
  const controlProps = lineProps.onPress && { label: title, accessibilityHint: detail };

  return (
    <View style={styles.row}>
      <Line style={[styles.line, children && styles.lineAboveChildren]} {...controlProps} {...lineProps}>
        <Icon name={icon} color={iconColor} />
        <View style={styles.texts}>
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {detail && <AppText variant="detail">{detail}</AppText>}
        </View>
        {accessory}
      </Line>
      {children && <View style={styles.children}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: COLORS.border },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SIZES.gap,
    minHeight: SIZES.rowHeight,
    paddingHorizontal: SIZES.cardPadding,
    paddingVertical: 8,
  },
  lineAboveChildren: { minHeight: 44, paddingBottom: 6 },
  // An accessory that would leave the texts less than this width wraps below them.
  texts: { flexGrow: 1, flexBasis: '50%' },
  children: { paddingHorizontal: SIZES.cardPadding, paddingBottom: SIZES.gap },
});

export default Row;
