import { createFakeSpeechModule } from '../../../dev/fakes/createFakeSpeechModule.js';
import { createSpeechPermissions } from './createSpeechPermissions.js';

const createFixture = (os) => {
  const platform = { os, version: os === 'ios' ? '18.5' : 34 };
  const { module: speechModule, controls } = createFakeSpeechModule({ platform });
  return { speechModule, controls, ...createSpeechPermissions({ speechModule, platform }) };
};

test.each([
  ['ios', { microphone: 'undetermined', speech: 'undetermined' }],
  ['android', { microphone: 'undetermined', speech: 'granted' }],
])('reads the initial permissions on %s without a prompt', async (os, expectedPermissions) => {
  const { controls, getPermissions } = createFixture(os);

  expect(await getPermissions()).toEqual(expectedPermissions);
  expect(controls.getPromptCount()).toBe(0);
});

test.each([
  ['ios', 'granted', { microphone: 'granted', speech: 'granted' }],
  ['ios', 'denied', { microphone: 'undetermined', speech: 'denied' }],
  ['android', 'granted', { microphone: 'granted', speech: 'granted' }],
  ['android', 'denied', { microphone: 'denied', speech: 'granted' }],
])('reports a prompt on %s that is answered with %s', async (os, answer, expectedPermissions) => {
  const { controls, requestPermissions } = createFixture(os);
  controls.setPromptAnswer(answer);

  expect(await requestPermissions()).toEqual(expectedPermissions);
});

test.each(['ios', 'android'])('makes no request on %s when access is granted', async (os) => {
  const { speechModule, controls, requestPermissions } = createFixture(os);
  controls.setPermissions({ microphone: 'granted', speech: 'granted' });
  const requestSpy = jest.spyOn(speechModule, 'requestPermissionsAsync');

  await requestPermissions();

  expect(requestSpy).not.toHaveBeenCalled();
});

test('does not prompt for speech on iOS when the microphone is refused', async () => {
  const { controls, requestPermissions } = createFixture('ios');
  controls.setPermissions({ microphone: 'denied' });

  await requestPermissions();

  expect(controls.getPromptCount()).toBe(0);
});

test('distinguishes a restriction from a refusal', async () => {
  const { controls, getPermissions } = createFixture('ios');
  controls.setPermissions({ microphone: 'denied', speech: 'restricted' });

  expect(await getPermissions()).toEqual({ microphone: 'denied', speech: 'restricted' });
});

test('resolves when the native calls reject', async () => {
  const { speechModule, requestPermissions } = createFixture('ios');
  jest.spyOn(speechModule, 'requestPermissionsAsync').mockRejectedValue(new Error('request failed'));
  jest.spyOn(speechModule, 'getMicrophonePermissionsAsync').mockRejectedValue(new Error('query failed'));

  expect(await requestPermissions()).toEqual({ microphone: 'undetermined', speech: 'undetermined' });
});
