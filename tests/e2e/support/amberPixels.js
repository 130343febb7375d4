import { PNG } from 'pngjs';

const MAX_SCREENSHOT_COUNT = 40;
// Far more than an amber icon or text has.
const MIN_LIT_PIXEL_COUNT = 5000;

const isAmber = (red, green, blue) => red > 220 && green > 140 && green < 200 && blue < 60;

const findAmberPixels = ({ width, data }) => {
  const pixels = [];
  for (let offset = 0; offset < data.length; offset += 4) {
    const index = offset / 4;
    if (isAmber(data[offset], data[offset + 1], data[offset + 2])) pixels.push({ x: index % width, y: Math.floor(index / width) });
  }
  return pixels;
};

/** Takes screenshots until one shows the lit phase, and returns the `{ x, y }` of its amber pixels. */
export const captureAmberPixels = async (page) => {
  for (let screenshotCount = 0; screenshotCount < MAX_SCREENSHOT_COUNT; screenshotCount += 1) {
    const pixels = findAmberPixels(PNG.sync.read(await page.screenshot()));
    if (pixels.length >= MIN_LIT_PIXEL_COUNT) return pixels;
  }
  throw new Error(`None of ${MAX_SCREENSHOT_COUNT} screenshots has ${MIN_LIT_PIXEL_COUNT} amber pixels.`);
};

/** Lists the halves of the screen that hold any amber pixel: 'left' and 'right' along `axis` 'x', 'top' and 'bottom' along 'y'. */
export const captureAmberHalves = async (page, axis = 'x') => {
  const { width, height } = page.viewportSize();
  const [middle, firstHalf, secondHalf] = axis === 'x' ? [width / 2, 'left', 'right'] : [height / 2, 'top', 'bottom'];
  const halves = new Set((await captureAmberPixels(page)).map((pixel) => (pixel[axis] < middle ? firstHalf : secondHalf)));
  return [firstHalf, secondHalf].filter((half) => halves.has(half));
};
