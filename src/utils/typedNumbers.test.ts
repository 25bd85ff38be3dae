import fc from 'fast-check';

import { createMoneyRule, formatCentsInput, formatNumberInput, parseTypedNumber } from './typedNumbers';

const LOCALES = ['it-IT', 'en-GB', 'de-CH', 'fr-FR'];
const PRICE = createMoneyRule({
  isInRange: (cents) => Math.abs(cents) <= 1_000_000_00,
  requiredMessage: 'Required',
  rangeMessage: 'Out of range',
});
const QUANTITY = { ...PRICE, decimalCount: 3 };

describe.each(LOCALES)('a price in %s', (locale) => {
  test.each([
    ['12,50', 1250],
    ['12.50', 1250],
    ['€ 12,5', 1250],
    [' 12,50\u00a0€ ', 1250],
    ['1.234,56', 123456],
    ['1,234.56', 123456],
    ['1 234,56', 123456],
    ['1’234.56', 123456],
    ['1.000.000', 100000000],
    [',5', 50],
    ['12,', 1200],
    ['-€5', -500],
    ['€ −5', -500],
    ['-0', 0],
  ])('%p is %p cents', (text, cents) => {
    expect(parseTypedNumber(text, locale, PRICE)).toEqual({ scaledValue: cents });
  });

  test.each(['1e3', '12abc', '€', ',', '1,2,3', '1.23,45', '1.234.56', '12 50', '--5', '1€2', '0x10', 'NaN'])(
    '%p is not a number',
    (text) => {
      expect(parseTypedNumber(text, locale, PRICE).error).toMatch(/^Enter a number/);
    },
  );

  test.each([
    ['', 'Required'],
    ['  ', 'Required'],
    ['0,125', 'An amount can have at most 2 decimals.'],
    ['1000000,01', 'Out of range'],
    ['9'.repeat(400), 'Out of range'],
  ])('refusal %# names its cause', (text, error) => {
    expect(parseTypedNumber(text, locale, PRICE)).toEqual({ error });
  });
});

test.each([
  ['1,250', 'it-IT', 1250],
  ['1.250', 'en-GB', 1250],
  ['0,250', 'en-GB', 250],
  ['1234.567', 'it-IT', 1234567],
])('quantity %p in %s is %p thousandths', (text, locale, scaledValue) => {
  expect(parseTypedNumber(text, locale, QUANTITY)).toEqual({ scaledValue });
});

test.each([
  ['1,250', 'en-GB', '1,250 could mean 1250 or 1.25. Type the one you mean.'],
  ['1.250', 'it-IT', '1.250 could mean 1250 or 1,25. Type the one you mean.'],
])('quantity %p in %s is ambiguous', (text, locale, error) => {
  expect(parseTypedNumber(text, locale, QUANTITY)).toEqual({ error });
});

test('the text that a field shows for a value parses back to that value', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1_000_000_00, max: 1_000_000_00 }), fc.constantFrom(...LOCALES), (value, locale) => {
      expect(parseTypedNumber(formatCentsInput(value, locale), locale, PRICE).scaledValue).toBe(value);
      expect(parseTypedNumber(formatNumberInput(value / 1000, locale), locale, QUANTITY).scaledValue).toBe(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});
