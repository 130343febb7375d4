import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { sampleValues } from './time';

const isDrawn = (testId) => screen.queryAllByTestId(testId).length > 0;

/** The signal that the visible light is flashing: 'none', 'left', 'right' or 'hazard'. */
export const getSignal = () => {
  if (!isDrawn('flash-layer')) return 'none';
  const sides = ['left', 'right'].filter((side) => isDrawn(`lit-chevron-${side}`));
  return sides.length === 2 ? 'hazard' : sides[0];
};

export const isFlashLit = () => isDrawn('flash-layer') && getAnimatedStyle(screen.getByTestId('flash-layer')).opacity === 1;
export const isBrakeLit = () => isDrawn('brake-light');
export const isForwardShown = () => isDrawn('forward-bar');
export const isDisplayOpen = () => isDrawn('rear-display');

export const getContentRotation = () => StyleSheet.flatten(screen.getByTestId('rotated-view').props.style).transform[0].rotate;

// A landscape light has one chevron on each side, and a portrait light has two.
export const getLightLayout = () => (screen.getAllByTestId('lit-chevron-left').length === 1 ? 'landscape' : 'portrait');

/** Returns the time of each dark-to-lit change during the next `durationMs`. */
const recordFlashOnsetsMs = async (durationMs) => {
  const intervalMs = 20;
  const samples = await sampleValues(isFlashLit, durationMs, intervalMs);
  return samples.flatMap((isLit, index) => (isLit && samples[index - 1] === false ? [index * intervalMs] : []));
};

export const measureFlashHz = async (durationMs) => {
  const onsetsMs = await recordFlashOnsetsMs(durationMs);
  return ((onsetsMs.length - 1) * 1000) / (onsetsMs.at(-1) - onsetsMs[0]);
};
