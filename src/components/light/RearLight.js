import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS } from '../../config/theme';
import Chevron from './Chevron';
import FlashLayer from './FlashLayer';
import ForwardBar from './ForwardBar';
import LightGrid from './LightGrid';

const METRICS = {
  portrait: { isStacked: true, gap: 16, borderRadius: 48, rimWidth: 12, barWidth: 30 },
  landscape: { isStacked: false, gap: 14, borderRadius: 48, rimWidth: 12, barWidth: 30 },
  preview: { isStacked: false, gap: 6, borderRadius: 18, rimWidth: 4, barWidth: 12 },
};

// A right-to-left system language would otherwise mirror the rows and swap the signals.
const LEFT_TO_RIGHT = { direction: 'ltr' };

/** Draws the light in its parent's area. `variant` is a key of METRICS. Without `flashHz` it is a still picture. */
const RearLight = ({ variant, mode, braking = false, moving = false, flashHz }) => {
  const { isStacked, gap, borderRadius, rimWidth, barWidth } = METRICS[variant];
  const isAnimated = flashHz !== undefined;

  const brakeLight = <View testID="brake-light" style={[styles.brake, { borderRadius }]} />;
  if (braking && mode === 'none') return <View style={styles.light}>{brakeLight}</View>;

  const tailLight = (
    <View testID="tail-light" style={[styles.tail, { borderRadius, borderWidth: rimWidth }]}>
      {moving && <ForwardBar width={barWidth} isPulsing={isAnimated} />}
    </View>
  );

  const renderLitChevron = (side) =>
    (mode === side || mode === 'hazard') && <Chevron testID={`lit-chevron-${side}`} side={side} color={LIGHT_COLORS.litChevron} />;
  const litChevrons = <LightGrid isStacked={isStacked} gap={gap} left={renderLitChevron('left')} right={renderLitChevron('right')} />;

  return (
    <View style={[styles.light, LEFT_TO_RIGHT]}>
      <LightGrid
        isStacked={isStacked}
        gap={gap}
        left={<Chevron side="left" color={LIGHT_COLORS.unlitChevron} />}
        right={<Chevron side="right" color={LIGHT_COLORS.unlitChevron} />}
        lamp={braking ? brakeLight : tailLight}
      />
      {!isAnimated && <View style={StyleSheet.absoluteFill}>{litChevrons}</View>}
      {/* The key restarts the flash for a new mode, so that a new direction lights at once. */}
      {isAnimated && mode !== 'none' && (
        <FlashLayer key={mode} flashHz={flashHz}>
          {litChevrons}
        </FlashLayer>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  light: { flex: 1, pointerEvents: 'none' },
  brake: { flex: 1, backgroundColor: LIGHT_COLORS.brake },
  tail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: LIGHT_COLORS.tailRim,
    backgroundColor: LIGHT_COLORS.tailFill,
  },
});

export default RearLight;
