import { screen } from '@testing-library/react-native';
import { launchApp, leaveAndReturn } from '../support/app';

test.each([
  [['th'], 'เข้าใจแล้ว'],
  [['de', 'th'], 'เข้าใจแล้ว'],
  [['de'], 'I understand'],
  [[null], 'I understand'],
])('a phone that prefers %j shows "%s"', async (languageCodes, expectedLabel) => {
  await launchApp({ preparePhone: ({ setLanguageCodes }) => setLanguageCodes(languageCodes) });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('the interface follows a change of the system language', async () => {
  const phone = await launchApp({ settings: {} });

  phone.setLanguageCodes(['th']);
  await leaveAndReturn(phone);

  expect(screen.getByText('พร้อมปั่น')).toBeOnTheScreen();
});

test('the voice language does not change the interface language', async () => {
  await launchApp({ settings: { voiceLang: 'th-TH' } });

  expect(screen.getByText('Thai, on this phone only')).toBeOnTheScreen();
});
