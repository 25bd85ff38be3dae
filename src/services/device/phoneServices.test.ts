import { Platform } from 'react-native';

import { createGoogleIdentity } from './identity';
import { createPhoneServices } from './phoneServices';

jest.mock('./identity', () => ({ createGoogleIdentity: jest.fn() }));
jest.mock('./push', () => ({ createPush: jest.fn() }));
jest.mock('./snackbar', () => ({}));
jest.mock('./PdfView', () => ({}));
jest.mock('./DateTimePicker', () => ({}));

const settings = { apiUrl: 'https://portone.test/', googleIosClientId: 'ios', googleAndroidClientId: 'android' };

test('removes the trailing slash of apiUrl', () => {
  expect(createPhoneServices(settings).apiUrl).toBe('https://portone.test');
});

test("signs in with the platform's own Google client", () => {
  createPhoneServices(settings);

  expect(createGoogleIdentity).toHaveBeenCalledWith(Platform.OS);
});

test('names the variable of a missing setting', () => {
  expect(() => createPhoneServices({ ...settings, apiUrl: undefined })).toThrow('EXPO_PUBLIC_API_URL is not set');
});
