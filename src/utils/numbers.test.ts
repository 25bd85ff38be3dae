import { createFormatters } from './numbers';

test.each([
  ['it-IT', 1234567, '12.345,67\u00a0€'],
  ['en-GB', 1234567, '€12,345.67'],
  ['en-GB', -1050, '-€10.50'],
  ['en-GB', 99999999999, '€999,999,999.99'],
])('%s formats %d cents as %s', (locale, cents, expected) => {
  expect(createFormatters(locale).formatMoney(cents)).toBe(expected);
});

test('hours use the decimal separator of the locale', () => {
  expect(createFormatters('it-IT').formatHours(2.25)).toBe('2,25 h');
});

test('a quantity keeps three decimals', () => {
  expect(createFormatters('en-GB').formatNumber(1.005)).toBe('1.005');
});

test.each([
  [1, '1 KB'],
  [1258291, '1.2 MB'],
  [20 * 1024 * 1024, '20 MB'],
])('%d bytes are %s', (sizeBytes, expected) => {
  expect(createFormatters('en-GB').formatFileSize(sizeBytes)).toBe(expected);
});
