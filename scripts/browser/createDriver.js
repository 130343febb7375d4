import { readFileSync } from 'node:fs';

const HOLD_X_FRACTIONS = { left: 0.15, hazard: 0.5, right: 0.85 };

/** The user's actions on `page`, with controls named by their text keys so that they work in any `language`. */
export const createDriver = (page, language) => {
  const texts = JSON.parse(readFileSync(`src/i18n/${language}.json`, 'utf8'));
  const findText = (key) => page.getByText(texts[key].split('{{')[0]).last();
  const findButton = (key) => page.getByRole('button', { name: texts[key], exact: true }).last();
  const pressButton = (key) => findButton(key).click();

  const getThirdPoint = (mode) => {
    const { width, height } = page.viewportSize();
    return { x: width * HOLD_X_FRACTIONS[mode], y: height / 2 };
  };

  return {
    page,
    findButton,
    findText,
    getThirdPoint,
    pressButton,
    openTab: (key) => page.getByRole('tab', { name: texts[key] }).click(),
    pressSwitch: (key) => page.getByRole('switch', { name: texts[key], exact: true }).last().click(),
    waitForText: (key) => findText(key).waitFor(),
    scrollToText: (key) => findText(key).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    /** Calls a control of a fake module, for example `controlFake('battery', 'setPercent', 15)`. */
    controlFake: (...call) =>
      page.evaluate(([moduleName, methodName, argument]) => void globalThis.fakePhone[moduleName][methodName](argument), call),
    startRide: async () => {
      await pressButton('start');
      await page.getByTestId('rear-display').waitFor();
    },
    holdThird: async (mode) => {
      const { x, y } = getThirdPoint(mode);
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.getByTestId('flash-layer').waitFor({ state: 'attached' });
      await page.mouse.up();
    },
  };
};
