import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANDSCAPE, PORTRAIT, setUpPreview } from './support/setUpPreview.js';

const DESKTOP = { width: 1280, height: 900 };

const { openRide } = setUpPreview();

const findPanelHeader = (page) => page.getByRole('button', { name: 'Dev controls' });

const pressPanelButton = async (page, groupName, buttonName) => {
  await findPanelHeader(page).click();
  await page.getByRole('group', { name: groupName }).getByRole('button', { name: buttonName, exact: true }).click();
};

const getOverlapArea = (first, second) => {
  const getOverlap = (start, size) =>
    Math.max(0, Math.min(first[start] + first[size], second[start] + second[size]) - Math.max(first[start], second[start]));
  return getOverlap('x', 'width') * getOverlap('y', 'height');
};

test('is collapsed by default', async () => {
  const { page } = await openRide({ viewport: DESKTOP, panel: 'on' });

  assert.equal(await findPanelHeader(page).getAttribute('aria-expanded'), 'false');
});

for (const [windowName, viewport] of Object.entries({ desktop: DESKTOP, portrait: PORTRAIT, landscape: LANDSCAPE })) {
  for (const state of ['collapsed', 'expanded']) {
    test(`does not overlap the light when ${state} in a ${windowName} window`, async () => {
      const { page } = await openRide({ viewport, panel: 'on' });
      if (state === 'expanded') await findPanelHeader(page).click();

      const panelBox = await findPanelHeader(page).locator('..').boundingBox();
      const displayBox = await page.getByTestId('rear-display').boundingBox();

      assert.equal(getOverlapArea(panelBox, displayBox), 0);
    });
  }
}

test('pauses the ride with Background', async () => {
  const app = await openRide({ viewport: DESKTOP, panel: 'on' });

  await pressPanelButton(app.page, 'App state', 'Background');

  assert.equal(await app.page.getByRole('alert').textContent(), 'Ride paused – tap Resume');
});

test('signals with a Speak button', async () => {
  const app = await openRide({ viewport: DESKTOP, panel: 'on', settings: { voiceEnabled: true } });
  await app.page.getByRole('img', { name: 'Listening for commands' }).waitFor();

  await pressPanelButton(app.page, 'Speak', 'turn right');

  assert.deepEqual(await app.waitForSignalChanges(1), ['right']);
});

test('shows the forward bar with the Steady ride scenario', async () => {
  const { page } = await openRide({ viewport: DESKTOP, panel: 'on' });

  await pressPanelButton(page, 'Motion scenario', 'Steady ride');

  await assert.doesNotReject(page.getByTestId('rear-display').getByTestId('forward-bar').waitFor());
});
