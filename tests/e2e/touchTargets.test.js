import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCREEN_STATES } from '../../scripts/screenshots/screenStates.js';
import { DISPLAY_STATES } from '../../scripts/screenshots/displayStates.js';
import { setUpPreview } from './support/setUpPreview.js';

const CONTROL_SELECTOR = ['button', 'link', 'radio', 'slider', 'switch', 'tab'].map((role) => `[role="${role}"]`).join();
const SMALLEST_VIEWPORTS = { portrait: { width: 320, height: 568 }, landscape: { width: 568, height: 320 } };
// Between them, these states show every control of the app.
const STATE_NAMES = [
  'safety',
  'safety-review',
  'ride-warnings',
  'demo',
  'settings-save-failed',
  'settings-reset',
  'language-missing',
  'setup-waiting',
  'display-paused',
  'crash',
];

const { openApp } = setUpPreview();

// Runs in the page. A screen below the current one has no layout.
const measureControls = (controls) =>
  controls
    .filter((control) => control.checkVisibility())
    .map((control) => ({ name: control.ariaLabel ?? control.textContent, width: control.offsetWidth, height: control.offsetHeight }));

for (const stateName of STATE_NAMES) {
  for (const [layout, viewport] of Object.entries(SMALLEST_VIEWPORTS)) {
    test(`has only controls of at least 48 px square in the ${stateName} state in ${layout}`, async () => {
      const { reachState, ...options } = { ...SCREEN_STATES, ...DISPLAY_STATES }[stateName];
      const app = await openApp({ viewport, ...options });
      await reachState?.(app);

      const controls = await app.page.locator(CONTROL_SELECTOR).evaluateAll(measureControls);

      assert.notEqual(controls.length, 0);
      assert.deepEqual(
        controls.filter(({ width, height }) => width < 48 || height < 48),
        []
      );
    });
  }
}
