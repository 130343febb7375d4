import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SIZES } from '../config/theme';
import useMeasuredSize from '../hooks/useMeasuredSize';
import ButtonRow from './ButtonRow';
import ScreenHeader from './ScreenHeader';

const COMPACT_MAX_SIDE_PT = 360;

/**
 * The frame of every screen but the Rear Display. `pinnedNotice` and `footer` stay in view while the rest scrolls.
 * In landscape a screen with a `preview` has two columns: the header, preview and footer, then `notices` and `children`.
 */
const Screen = ({ notices, pinnedNotice, preview, footer, children, ...headerProps }) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [size, handleLayout] = useMeasuredSize();
  const hasTwoColumns = Boolean(preview) && size.width > size.height;

  const padding = {
    paddingTop: Math.max(insets.top, 8),
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left + SIZES.screenMargin,
    paddingRight: insets.right + SIZES.screenMargin,
  };

  return (
    <View style={[styles.screen, padding]} onLayout={handleLayout}>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
          <ScreenHeader {...headerProps} isCompact={hasTwoColumns || Math.min(size.width, size.height) < COMPACT_MAX_SIDE_PT} />
          {!hasTwoColumns && notices}
          {preview}
          {!hasTwoColumns && children}
        </ScrollView>
        {pinnedNotice && <View style={styles.pinned}>{pinnedNotice}</View>}
        {footer && (
          <View style={styles.pinned}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        )}
      </View>
      {hasTwoColumns && (
        <View style={styles.column}>
          <ScrollView contentContainerStyle={styles.content} showsVerticalScrollIndicator={false}>
            {notices}
            {children}
          </ScrollView>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SIZES.screenMargin, backgroundColor: COLORS.background },
  column: { flex: 1, maxWidth: SIZES.columnMaxWidth },
  content: { gap: SIZES.gap, paddingTop: 8, paddingBottom: 4 },
  pinned: { paddingTop: 8, paddingBottom: SIZES.gap },
});

export default Screen;
