import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpPreview } from './support/setUpPreview.js';

const { openApp } = setUpPreview();

const reloadOnceStored = async (page, name, value) => {
  await page.waitForFunction((expected) => JSON.parse(localStorage.settings)[expected.name] === expected.value, { name, value });
  await page.reload();
};

const openSettings = async () => {
  const app = await openApp();
  await app.openTab('settings');
  return app;
};

test('keeps a switch after a reload', async () => {
  const app = await openSettings();
  await app.pressSwitch('haptics');

  await reloadOnceStored(app.page, 'hapticsEnabled', false);
  await app.openTab('settings');

  assert.equal(await app.page.getByRole('switch', { name: 'Haptics' }).isChecked(), false);
});

test('keeps a choice after a reload', async () => {
  const app = await openSettings();
  await app.page.getByRole('radio', { name: 'Landscape' }).tap();

  await reloadOnceStored(app.page, 'orientation', 'landscape');
  await app.openTab('settings');

  assert.equal(await app.page.getByRole('radio', { name: 'Landscape' }).isChecked(), true);
});

test('keeps a slider value after a reload', async () => {
  const app = await openSettings();
  const slider = app.page.getByRole('slider', { name: 'Flash rate' });
  const { x, y, width, height } = await slider.boundingBox();
  await app.tap({ x: x + width - 4, y: y + height / 2 });

  await reloadOnceStored(app.page, 'flashHz', 2.5);
  await app.openTab('settings');

  assert.equal(await slider.getAttribute('aria-valuetext'), '2.5 Hz');
});

test('opens the Ride tab after a reload once the safety notice is acknowledged', async () => {
  const app = await openApp({ settings: { safetyAcknowledged: false } });
  await app.pressButton('safety_acknowledge');

  await reloadOnceStored(app.page, 'safetyAcknowledged', true);

  assert.equal(await app.page.getByRole('heading').first().textContent(), 'Ready to ride');
});
