import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { selectLightProps } from '../../store/selectLightProps';
import RearLight from '../light/RearLight';
import PausedPanel from './PausedPanel';
import RideNotices from './RideNotices';
import StatusStrip from './StatusStrip';
import StopControl from './StopControl';

const EDGE_MARGIN_PT = 8;
// In landscape the notice shares the top strip.
const PROFILE_NAME_MIN_WIDTH_PT = { portrait: 375, landscape: 700 };

const LiveLight = ({ variant }) => <RearLight variant={variant} {...useSelector(selectLightProps)} />;

/** Everything drawn on the Rear Display. Only Stop and Resume take touches; the rest reach the SignalSurface below. */
const DisplayContent = ({ size, isPaused, mountNoticeKey, onStop }) => {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const isLandscape = size.width > size.height;
  const layout = isLandscape ? 'landscape' : 'portrait';
  const notices = <RideNotices mountNoticeKey={isPaused ? null : mountNoticeKey} />;

  // Equal side margins keep the lamp in the centre when only one side has a notch.
  const padding = {
    paddingTop: Math.max(insets.top, 4),
    paddingBottom: Math.max(insets.bottom, EDGE_MARGIN_PT),
    paddingHorizontal: Math.max(insets.left, insets.right, EDGE_MARGIN_PT),
  };

  return (
    <View style={[styles.content, padding]}>
      <View style={styles.topStrip}>
        <StatusStrip isNarrow={size.width / fontScale < PROFILE_NAME_MIN_WIDTH_PT[layout]} />
        <View style={styles.topNotices}>{isLandscape && notices}</View>
        <StopControl onStop={onStop} />
      </View>
      <View style={styles.lightArea}>
        <LiveLight variant={layout} />
        {isPaused && <PausedPanel isLandscape={isLandscape} />}
      </View>
      {!isLandscape && <View style={styles.bottomNotices}>{notices}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, gap: 6, pointerEvents: 'box-none' },
  topStrip: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8, pointerEvents: 'box-none' },
  topNotices: { flex: 1, paddingLeft: 8, pointerEvents: 'none' },
  lightArea: { flex: 1, pointerEvents: 'box-none' },
  // The height of a two-line notice is reserved, so that the light does not move when one appears.
  bottomNotices: { justifyContent: 'flex-end', minHeight: 56, paddingHorizontal: 6, pointerEvents: 'none' },
});

export default DisplayContent;
