import { COLORS, LIGHT_COLORS } from './theme';

// WCAG 2 relative luminance.
const getLuminance = (hexColor) => {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...colors) => {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const COLOR_BY_NAME = { ...LIGHT_COLORS, ...COLORS };

test.each([
  ['text', 'card'],
  ['text', 'control'],
  ['text', 'border'],
  ['text', 'tailFill'],
  ['secondaryText', 'background'],
  ['secondaryText', 'card'],
  ['secondaryText', 'tabBar'],
  ['accent', 'card'],
  ['accent', 'accentSurface'],
  ['background', 'accent'],
  ['danger', 'card'],
  ['danger', 'dangerSurface'],
])('%s on %s has a contrast ratio of at least 4.5', (foreground, background) => {
  expect(getContrastRatio(COLOR_BY_NAME[foreground], COLOR_BY_NAME[background])).toBeGreaterThanOrEqual(4.5);
});
