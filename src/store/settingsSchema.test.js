import * as fc from 'fast-check';
import { DEFAULT_SETTINGS, parseSettingsRecord, validateSettings } from './settingsSchema';

test.each([
  ['flashHz', 0.9, 1.5],
  ['flashHz', 2.5, 2.5],
  ['flashHz', null, 1.5],
  ['signalTimeoutSec', 61, 30],
  ['signalTimeoutSec', 12.5, 30],
  ['signalTimeoutSec', 12, 12],
  ['orientation', 'diagonal', 'auto'],
  ['safetyAcknowledged', 'true', false],
])('%s stored as %j loads as %j', (name, storedValue, expectedValue) => {
  expect(validateSettings({ [name]: storedValue })[name]).toBe(expectedValue);
});

test.each([null, '', 'null', '[]', '42', '"text"', 'not json'])('the stored text %j yields an empty record', (json) => {
  expect(parseSettingsRecord(json)).toEqual({});
});

test('corrupt JSON keeps the pairs on both sides of the damage', () => {
  expect(parseSettingsRecord('{"flashHz":2,"profile":ru##,"safetyAcknowledged":true}')).toEqual({ flashHz: 2, safetyAcknowledged: true });
});

test('JSON truncated at any length never yields a value that was not stored', () => {
  const stored = { ...DEFAULT_SETTINGS, flashHz: 2.4, signalTimeoutSec: 55, voiceLang: 'th-TH' };
  const json = JSON.stringify(stored);

  fc.assert(
    fc.property(fc.nat(json.length), (length) => {
      expect(stored).toMatchObject(parseSettingsRecord(json.slice(0, length)));
    }),
    { seed: 1, numRuns: 500 }
  );
});
