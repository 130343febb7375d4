// Draws the app icons and the splash image from the light's own shapes and colours.
import { CHEVRON_POINTS, CHEVRON_STROKE_WIDTH } from '../src/config/chevronShape.js';
import { LIGHT_COLORS } from '../src/config/theme.js';
import { launchChromium } from './browser/launchChromium.js';

const IMAGE_SIZE_PX = 1024;
const FULL_COLORS = { chevron: LIGHT_COLORS.litChevron, lampFill: LIGHT_COLORS.tailRim, lampRim: LIGHT_COLORS.brake };
const MONOCHROME_COLORS = { chevron: 'white', lampFill: 'white', lampRim: 'white' };

// widthFraction is the mark's share of the image width. Android masks adaptive icons and splash images to a centred circle.
const IMAGES = [
  { path: 'assets/icon.png', widthFraction: 0.86, colors: FULL_COLORS, background: LIGHT_COLORS.background },
  { path: 'assets/splash-icon.png', widthFraction: 0.8, colors: FULL_COLORS },
  { path: 'assets/android-icons/foreground.png', widthFraction: 0.58, colors: FULL_COLORS },
  { path: 'assets/android-icons/monochrome.png', widthFraction: 0.58, colors: MONOCHROME_COLORS },
];

const drawChevron = (side, x, color) =>
  `<polygon transform="translate(${x} 0) scale(1 1.3)" points="${CHEVRON_POINTS[side]}" fill="${color}" stroke="${color}"
    stroke-width="${CHEVRON_STROKE_WIDTH}" stroke-linejoin="round" />`;

const drawPage = ({ widthFraction, colors, background = 'transparent' }) =>
  `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${IMAGE_SIZE_PX * widthFraction}" viewBox="0 0 288 130">
      ${drawChevron('left', 0, colors.chevron)}
      <rect x="112" y="4" width="64" height="122" rx="20" fill="${colors.lampFill}" stroke="${colors.lampRim}" stroke-width="7" />
      ${drawChevron('right', 188, colors.chevron)}
    </svg>
  </body>`;

const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
for (const image of IMAGES) {
  await page.setContent(drawPage(image));
  await page.screenshot({ path: image.path, omitBackground: !image.background });
}
await browser.close();
