import { getHoldMode, getMountCorrection, rotateInsets } from './displayRotation';

test.each([
  ['portrait', 'left', 270],
  ['portrait', null, 0],
  ['inverted-portrait', 'bottom', 0],
  ['inverted-portrait', 'top', 180],
  ['inverted-portrait', 'right', 270],
  ['landscape', 'left', 0],
  ['landscape', 'right', 0],
])('a %s layout with upEdge=%s is rotated by %s°', (layout, upEdge, expectedDeg) => {
  expect(getMountCorrection({ layout, upEdge, orientation: 'auto', isFlat: false }).rotationDeg).toBe(expectedDeg);
});

test('a phone that tips flat keeps its rotation', () => {
  expect(getMountCorrection({ layout: 'portrait', upEdge: 'bottom', orientation: 'auto', isFlat: true }).rotationDeg).toBe(180);
});

test.each([
  [0, 'left'],
  [90, 'right'],
  [180, 'right'],
  [270, 'left'],
])('with content rotated by %s°, the bottom left corner of the screen signals %s', (rotationDeg, expectedMode) => {
  expect(getHoldMode({ x: 10, y: 890 }, { width: 300, height: 900 }, rotationDeg)).toBe(expectedMode);
});

test('content rotated by 90° meets the top inset on its left', () => {
  expect(rotateInsets({ top: 47, right: 1, bottom: 34, left: 2 }, 90)).toEqual({ top: 1, right: 34, bottom: 2, left: 47 });
});
