import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createPhoneServices } from './src/services/device/phoneServices';

const services = createPhoneServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
});

registerRootComponent(() => createElement(App, { services }));
