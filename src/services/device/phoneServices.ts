import { Platform } from 'react-native';

import { createBaseServices } from './baseServices';
import { createGoogleIdentity } from './identity';
import { PdfView } from './PdfView';
import { createPush } from './push';
import { snackbar } from './snackbar';
import type { Services } from './types';

interface PhoneSettings {
  apiUrl: string | undefined;
  googleIosClientId: string | undefined;
  googleAndroidClientId: string | undefined;
}

function requireSetting(variableName: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`${variableName} is not set. Add it to .env; .env.example lists every variable.`);
  }
  return value;
}

export function createPhoneServices(settings: PhoneSettings): Services {
  const apiUrl = requireSetting('EXPO_PUBLIC_API_URL', settings.apiUrl).replace(/\/+$/, '');
  const googleClientId =
    Platform.OS === 'ios'
      ? requireSetting('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', settings.googleIosClientId)
      : requireSetting('EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID', settings.googleAndroidClientId);
  const baseServices = createBaseServices(apiUrl);

  return {
    ...baseServices,
    identity: createGoogleIdentity(googleClientId),
    push: createPush(baseServices.secureStorage),
    snackbar,
    PdfView,
  };
}
