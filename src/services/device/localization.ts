import { getCalendars, getLocales } from 'expo-localization';

import type { LocalizationService } from './types';

const DEFAULT_TIME_ZONE = 'Europe/Rome';

export const localization: LocalizationService = {
  getLocale: () => getLocales()[0].languageTag,
  getTimeZone: () => getCalendars()[0].timeZone ?? DEFAULT_TIME_ZONE,
};
