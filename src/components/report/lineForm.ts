import * as Yup from 'yup';

import type { LineValues } from '../../stores/queue/types';
import type { LineKind } from '../../types/api';
import { buildLabourLine, clampHours, getRomeDay, HOURS_STEP, MAX_HOURS } from '../../utils/labour';
import { MAX_AMOUNT_CENTS, multiplyCents } from '../../utils/money';
import {
  createMoneyRule,
  createNumberSchema,
  formatCentsInput,
  formatNumberInput,
  parseTypedNumber,
  type NumberRule,
} from '../../utils/typedNumbers';
import { nameSchema } from '../../utils/validation';

export const MAX_LINE_COUNT = 500;
export const LINE_LIMIT_MESSAGE = `A work report can have at most ${MAX_LINE_COUNT} lines.`;

const MAX_QUANTITY = 1_000_000;
const MAX_UNIT_PRICE_CENTS = 1_000_000_00;

/** Numbers are held as typed. */
export interface LineFormValues {
  date: string;
  hours: string;
  description: string;
  quantity: string;
  unit: string;
  unitPrice: string;
}

const QUANTITY_RULE: NumberRule = {
  decimalCount: 3,
  isInRange: (thousandths) => thousandths > 0 && thousandths <= MAX_QUANTITY * 1000,
  requiredMessage: 'Enter the quantity.',
  rangeMessage: 'The quantity must be greater than 0 and at most 1 million.',
  precisionMessage: 'The quantity can have at most 3 decimals.',
};

const UNIT_PRICE_RULE = createMoneyRule({
  isInRange: (cents) => cents >= 0 && cents <= MAX_UNIT_PRICE_CENTS,
  requiredMessage: 'Enter the unit price.',
  rangeMessage: 'The price must be between €0 and €1 million.',
});

function createHoursRule(locale: string): NumberRule {
  const step = formatNumberInput(HOURS_STEP, locale);
  const message =
    `Hours must be between ${step} and ${MAX_HOURS}, in steps of ${step}. ` +
    `For 2 h 30 min, enter ${formatNumberInput(2.5, locale)}.`;
  return {
    decimalCount: 2,
    isInRange: (hundredths) => hundredths > 0 && hundredths <= MAX_HOURS * 100 && hundredths % (HOURS_STEP * 100) === 0,
    requiredMessage: 'Enter the hours.',
    rangeMessage: message,
    precisionMessage: message,
  };
}

function parseValue(text: string, locale: string, rule: NumberRule): number | null {
  const { scaledValue } = parseTypedNumber(text, locale, rule);
  return scaledValue === undefined ? null : scaledValue / 10 ** rule.decimalCount;
}

/** Returns null unless `text` is valid hours. */
export function parseHours(text: string, locale: string): number | null {
  return parseValue(text, locale, createHoursRule(locale));
}

/** Returns the next quarter hour after or before `text`, which need not be one itself: "2.3" gives 2.5 or 2.25. */
export function stepHours(text: string, locale: string, direction: 'up' | 'down'): number {
  const stepCount = (parseValue(text, locale, { ...createHoursRule(locale), isInRange: () => true }) ?? 0) / HOURS_STEP;
  return clampHours((direction === 'up' ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1) * HOURS_STEP);
}

/** Returns the line total, or null while the quantity or the price is invalid. */
export function getMaterialCents(
  { quantity = '', unitPrice = '' }: Partial<LineFormValues>,
  locale: string,
): number | null {
  const factor = parseValue(quantity, locale, QUANTITY_RULE);
  const { scaledValue: cents } = parseTypedNumber(unitPrice, locale, UNIT_PRICE_RULE);
  return factor === null || cents === undefined ? null : multiplyCents(factor, cents);
}

export function createLineSchema(kind: LineKind, locale: string): Yup.AnyObjectSchema {
  if (kind === 'labour') {
    return Yup.object({
      date: Yup.string().test('date', 'The date cannot be after today.', (date = '') => date <= getRomeDay(new Date())),
      hours: createNumberSchema(locale, createHoursRule(locale)),
    });
  }
  return Yup.object({
    description: nameSchema.required('Describe the material.'),
    quantity: createNumberSchema(locale, QUANTITY_RULE).test(
      'total',
      'A line can total at most €1 billion.',
      (_, { parent }) => (getMaterialCents(parent, locale) ?? 0) <= MAX_AMOUNT_CENTS,
    ),
    unit: nameSchema.required('Enter the unit.'),
    unitPrice: createNumberSchema(locale, UNIT_PRICE_RULE),
  });
}

/** Returns the values that show `line`, or those of a new line. */
export function getInitialValues(line: LineValues | undefined, locale: string): LineFormValues {
  const unitPriceCents = line?.unitPriceCents ?? null;
  return {
    date: line?.date ?? getRomeDay(new Date()),
    hours: formatNumberInput(line?.hours ?? 1, locale),
    description: line?.description ?? '',
    quantity: formatNumberInput(line?.quantity ?? 1, locale),
    unit: line?.unit ?? 'pcs',
    unitPrice: unitPriceCents === null ? '' : formatCentsInput(unitPriceCents, locale),
  };
}

/** Converts `values`, which `createLineSchema(kind, locale)` has accepted. */
export function convertToLine(kind: LineKind, values: LineFormValues, locale: string): LineValues {
  const description = values.description.trim() || null;
  if (kind === 'labour') {
    return { ...buildLabourLine(values.date, parseHours(values.hours, locale)), description };
  }
  return {
    kind,
    date: values.date,
    hours: null,
    description,
    quantity: parseValue(values.quantity, locale, QUANTITY_RULE),
    unit: values.unit.trim(),
    unitPriceCents: parseTypedNumber(values.unitPrice, locale, UNIT_PRICE_RULE).scaledValue ?? null,
  };
}
