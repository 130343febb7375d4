// Writes screenshots/<size>-<language>/<state>.png. An optional argument is a regular expression that selects among those paths.
import { createDriver } from '../browser/createDriver.js';
import { startPreview } from '../browser/startPreview.js';
import { DISPLAY_STATES } from './displayStates.js';
import { SCREEN_STATES } from './screenStates.js';

const WORKER_COUNT = 4;
const SETTLE_MS = 300;
const LANGUAGES = ['en', 'th'];
const PHONES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, right: 0, bottom: 0, left: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  { viewport: { width: 430, height: 932 }, insets: { top: 59, right: 0, bottom: 34, left: 0 } },
  { viewport: { width: 844, height: 390 }, insets: { top: 0, right: 47, bottom: 21, left: 47 } },
  { viewport: { width: 568, height: 320 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, right: 0, bottom: 34, left: 0 }, hasLargeText: true },
];
// A picture cannot flash, so it shows the lit phase.
const LIT_PHASE_CSS = '[data-testid="flash-layer"] { opacity: 1 !important; }';

// Runs in the page. A browser has no system font size, so this applies 200% with the app's main limits.
const enlargeText = () => {
  const scaleBySelector = { '[role="tab"]': 1, '[data-testid="rear-display"]': 1.3, '[role="heading"]': 1.5, body: 2 };
  for (const element of document.querySelectorAll('[dir="auto"]:not([aria-hidden])')) {
    const [, scale] = Object.entries(scaleBySelector).find(([selector]) => element.closest(selector));
    const { fontSize, lineHeight } = getComputedStyle(element);
    Object.assign(element.style, { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` });
  }
};

const pathPattern = new RegExp(process.argv[2] ?? '');
const jobs = PHONES.flatMap((phone) =>
  LANGUAGES.flatMap((language) =>
    Object.entries({ ...SCREEN_STATES, ...DISPLAY_STATES }).map(([name, state]) => {
      const { width, height } = phone.viewport;
      return {
        path: `screenshots/${width}x${height}${phone.hasLargeText ? '-large-text' : ''}-${language}/${name}.png`,
        language,
        ...phone,
        ...state,
      };
    })
  )
).filter(({ path, viewport, isPortraitOnly }) => pathPattern.test(path) && !(isPortraitOnly && viewport.width > viewport.height));

const { openApp, closePreview } = await startPreview();

const captureState = async ({ path, reachState, subjectKey, settings, viewport, insets, platform, language, hasLargeText }) => {
  const storedSettings = { safetyAcknowledged: true, ...settings };
  const { page } = await openApp({ viewport, insets, platform, language, settings: storedSettings, deviceScaleFactor: 2 });
  try {
    await page.addStyleTag({ content: LIT_PHASE_CSS });
    const driver = createDriver(page, language);
    await reachState?.(driver);
    if (hasLargeText) await page.evaluate(enlargeText);
    if (subjectKey) await driver.scrollToText(subjectKey);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path });
    console.log(path);
  } catch (error) {
    console.error(`${path}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.close();
};

const runWorker = async () => {
  while (jobs.length > 0) await captureState(jobs.shift());
};

await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
await closePreview();
