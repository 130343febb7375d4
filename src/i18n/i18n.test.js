import { createCommandMatcher } from '../voice/createCommandMatcher';
import en from './en.json';
import th from './th.json';

const getPlaceholders = (texts) => Object.entries(texts).map(([key, text]) => [key, (text.match(/{{\w+}}/g) ?? []).sort()]);

test('both languages have the same keys', () => {
  expect(Object.keys(th).sort()).toEqual(Object.keys(en).sort());
});

test('both languages use the same placeholders in each text', () => {
  expect(Object.fromEntries(getPlaceholders(th))).toEqual(Object.fromEntries(getPlaceholders(en)));
});

test('only names and units are without Thai script', () => {
  const keys = Object.keys(th).filter((key) => !/[\u0E00-\u0E7F]/.test(th[key]));

  expect(keys).toEqual(['app_name', 'flash_rate_value', 'language_english']);
});

// The microphone hears the screen reader.
test.each([
  ['en-US', en],
  ['th-TH', th],
])('no text that a screen reader speaks during a ride is a %s command', (voiceLang, texts) => {
  const isCommand = (transcript) =>
    createCommandMatcher({ voiceLang, platform: 'android' }).matchResult({ timeMs: 0, transcript, isFinal: true }).length > 0;
  const rideKeys = Object.keys(texts).filter((key) => /^(light_state|action|notice|microphone|source|setup_turn)_/.test(key));

  expect(rideKeys.filter((key) => isCommand(texts[key]))).toEqual([]);
});
