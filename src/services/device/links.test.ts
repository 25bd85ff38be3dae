import { Linking, Platform } from 'react-native';

import { links } from './links';

test("hands the encoded address to the platform's maps app", async () => {
  await links.openMaps('Via Saffi 1 & 3, Forlì');

  const query = 'Via%20Saffi%201%20%26%203%2C%20Forl%C3%AC';
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({ ios: `https://maps.apple.com/?q=${query}`, android: `geo:0,0?q=${query}` }),
  );
});

test('dials a number without its separators', async () => {
  await links.openDialer('+39 (051) 555-0100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+390515550100');
});

test('rejects when no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(links.openDialer('051 555 0100')).rejects.toThrow('No activity found');
});

test("opens the app's settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
