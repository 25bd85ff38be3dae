import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkService } from './types';

// canOpenURL is not consulted: on Android 11 and later it reports false for apps that the manifest does not list.
export const links: LinkService = {
  async openMaps(address) {
    const query = encodeURIComponent(address);
    await Linking.openURL(Platform.OS === 'ios' ? `https://maps.apple.com/?q=${query}` : `geo:0,0?q=${query}`);
  },

  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },

  openSettings: () => Linking.openSettings(),
};
