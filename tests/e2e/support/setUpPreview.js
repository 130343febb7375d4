import { after, afterEach, before } from 'node:test';
import { createDriver } from '../../../scripts/browser/createDriver.js';
import { startPreview } from '../../../scripts/browser/startPreview.js';
import { createGestures } from './createGestures.js';
import { watchSignal } from './watchSignal.js';

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

/** Runs the preview for the calling test file. Each opened app is a driver with gestures, and is closed after its test. */
export const setUpPreview = () => {
  const pages = [];
  let preview;

  before(async () => {
    preview = await startPreview();
  });
  afterEach(() => Promise.all(pages.splice(0).map((page) => page.close())));
  after(() => preview.closePreview());

  const openApp = async ({ settings, language = 'en', ...options } = {}) => {
    const storedSettings = { safetyAcknowledged: true, ...settings };
    const { page, devTools } = await preview.openApp({ viewport: PORTRAIT, settings: storedSettings, language, ...options });
    pages.push(page);
    return { ...createDriver(page, language), ...(await watchSignal(page)), ...(await createGestures(page, devTools)) };
  };

  const openRide = async (options) => {
    const app = await openApp(options);
    await app.startRide();
    return app;
  };

  return { openApp, openRide };
};
