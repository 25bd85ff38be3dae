import * as Yup from 'yup';

/** What a numeric field accepts. Values are integers in units of 10^-`decimalCount`, such as cents. */
export interface NumberRule {
  decimalCount: number;
  isInRange: (scaledValue: number) => boolean;
  requiredMessage: string;
  rangeMessage: string;
  /** Shown for too many decimals. */
  precisionMessage: string;
}

type ParsedNumber = { scaledValue: number; error?: undefined } | { scaledValue?: undefined; error: string };

interface Digits {
  whole: string;
  fraction: string;
}

const CENT_DECIMAL_COUNT = 2;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;

const decimalSeparatorsByLocale = new Map<string, string>();

function getDecimalSeparator(locale: string): string {
  const separator = decimalSeparatorsByLocale.get(locale) ?? ((1.5).toLocaleString(locale).includes(',') ? ',' : '.');
  decimalSeparatorsByLocale.set(locale, separator);
  return separator;
}

function splitDigits(text: string): Digits | null {
  const plainMatch = PLAIN_NUMBER.exec(text);
  if (plainMatch) {
    return /\d/.test(text) ? { whole: plainMatch[1] ?? '', fraction: plainMatch[2] ?? '' } : null;
  }
  const groupedMatch = GROUPED_NUMBER.exec(text);
  return groupedMatch && { whole: (groupedMatch[1] ?? '').replace(/\D/g, ''), fraction: groupedMatch[3] ?? '' };
}

/** Returns the text that a field shows for `value`: the locale's decimal separator and no grouping. */
export function formatNumberInput(value: number, locale: string): string {
  return String(value).replace('.', getDecimalSeparator(locale));
}

/** Like `formatNumberInput`, with two decimals: 1250 gives "12,50" in it-IT. */
export function formatCentsInput(cents: number, locale: string): string {
  const digits = String(Math.abs(cents)).padStart(CENT_DECIMAL_COUNT + 1, '0');
  const parts = [digits.slice(0, -CENT_DECIMAL_COUNT), digits.slice(-CENT_DECIMAL_COUNT)];
  return (cents < 0 ? '-' : '') + parts.join(getDecimalSeparator(locale));
}

/**
 * Reads a number typed with either decimal separator, with or without grouping and a euro sign.
 * Three digits after a lone separator are decimals only if it is the decimal separator of `locale`.
 */
export function parseTypedNumber(text: string, locale: string, rule: NumberRule): ParsedNumber {
  if (!text.trim()) {
    return { error: rule.requiredMessage };
  }
  const signedText = text.replace(/^(\s*[-−]?)\s*€|€\s*$/, '$1').trim();
  const unsignedText = signedText.replace(/^[-−]\s*/, '');
  const digits = splitDigits(unsignedText);
  if (!digits) {
    return { error: `Enter a number, such as ${formatNumberInput(2.5, locale)}.` };
  }
  const { whole, fraction } = digits;
  if (AMBIGUOUS_NUMBER.test(unsignedText) && !unsignedText.includes(getDecimalSeparator(locale))) {
    const decimalReading = formatNumberInput(Number(`${whole}.${fraction}`), locale);
    return { error: `${unsignedText} could mean ${whole}${fraction} or ${decimalReading}. Type the one you mean.` };
  }
  if (fraction.length > rule.decimalCount) {
    return { error: rule.precisionMessage };
  }
  const magnitude = Number(whole + fraction.padEnd(rule.decimalCount, '0'));
  const scaledValue = unsignedText === signedText ? magnitude : 0 - magnitude;
  return rule.isInRange(scaledValue) ? { scaledValue } : { error: rule.rangeMessage };
}

/** The rule of an amount in euros, whose scaled value is in cents. */
export function createMoneyRule(rule: Omit<NumberRule, 'decimalCount' | 'precisionMessage'>): NumberRule {
  return { ...rule, decimalCount: CENT_DECIMAL_COUNT, precisionMessage: 'An amount can have at most 2 decimals.' };
}

/** Validates the text of a required numeric field. Convert it with `parseTypedNumber` on submit. */
export function createNumberSchema(locale: string, rule: NumberRule): Yup.StringSchema {
  return Yup.string().test('number', (text, context) => {
    const { error } = parseTypedNumber(text ?? '', locale, rule);
    return error === undefined || context.createError({ message: error });
  });
}
