import { getCalendars, getLocales } from 'expo-localization';

import { localization } from './localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

test("returns the user's first locale", () => {
  getLocales.mockReturnValue([{ languageTag: 'it-IT' }, { languageTag: 'en-GB' }]);

  expect(localization.getLocale()).toBe('it-IT');
});

test.each([
  ['Europe/London', 'Europe/London'],
  [null, 'Europe/Rome'],
])('maps the device time zone %s to %s', (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(localization.getTimeZone()).toBe(expected);
});
