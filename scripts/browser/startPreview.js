import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { launchChromium } from './launchChromium.js';

const EXPORT_DIRECTORY = 'dev/dist';
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Serves the exported preview on a loopback port and starts Chromium. */
export const startPreview = async () => {
  if (!existsSync(EXPORT_DIRECTORY)) throw new Error(`${EXPORT_DIRECTORY} does not exist. Run "npm run build:preview" first.`);
  const server = createServer(sirv(EXPORT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await launchChromium();

  /** Opens the app on a new touch screen with its own storage. Before the first load it stores `settings` and awaits `preparePage(page)`. */
  const openApp = async ({
    insets = NO_INSETS,
    settings,
    platform = 'ios',
    language = 'en',
    panel = 'off',
    preparePage,
    ...pageOptions
  }) => {
    const page = await browser.newPage({ hasTouch: true, ...pageOptions });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (settings) await page.addInitScript((json) => (localStorage.settings ??= json), JSON.stringify(settings));
    await preparePage?.(page);
    await page.goto(`http://127.0.0.1:${server.address().port}/?${new URLSearchParams({ platform, language, panel })}`);
    await page.getByRole('heading').first().waitFor();
    return { page, devTools };
  };

  const closePreview = async () => {
    await browser.close();
    server.close();
  };

  return { openApp, closePreview };
};
