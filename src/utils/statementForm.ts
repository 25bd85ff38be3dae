import * as Yup from 'yup';

import type { ExtraLine, ReportTotals, StatementDefaults } from '../types/api';
import { MAX_AMOUNT_CENTS, multiplyCents, sumValues } from './money';
import { createMoneyRule, createNumberSchema, formatCentsInput, parseTypedNumber } from './typedNumbers';
import { nameSchema, noteSchema } from './validation';

export const MAX_EXTRA_LINE_COUNT = 50;

const MAX_LABOUR_RATE_CENTS = 10_000_00;

const LABOUR_RATE_RULE = createMoneyRule({
  isInRange: (cents) => cents >= 0 && cents <= MAX_LABOUR_RATE_CENTS,
  requiredMessage: 'Enter your hourly rate.',
  rangeMessage: 'The rate must be between €0 and €10,000 an hour.',
});

const EXTRA_AMOUNT_RULE = createMoneyRule({
  isInRange: (cents) => Math.abs(cents) <= MAX_AMOUNT_CENTS,
  requiredMessage: 'Enter the amount.',
  rangeMessage: 'An amount can be at most €1 billion.',
});

export interface StatementValues {
  /** As typed. */
  labourRate: string;
  extraLines: ExtraLine[];
  notes: string;
}

interface StatementAmounts {
  labourRateCents: number;
  labourCents: number;
  totalCents: number;
}

export interface StatementEvaluation {
  /** Null while the labour rate is missing or invalid. */
  amounts: StatementAmounts | null;
  errors: { labourRate?: string; notes?: string; total?: string };
}

export function getDefaultValues(defaults: StatementDefaults | undefined, locale: string): StatementValues {
  const rateCents = defaults?.labourRateCents ?? null;
  return {
    labourRate: rateCents === null ? '' : formatCentsInput(rateCents, locale),
    extraLines: defaults?.extraLines ?? [],
    notes: defaults?.notes ?? '',
  };
}

function sumExtraLines(extraLines: ExtraLine[]): number {
  return sumValues(extraLines.map((line) => line.amountCents));
}

function getNotesError(notes: string): string | undefined {
  try {
    noteSchema.validateSync(notes);
    return undefined;
  } catch (error) {
    return (error as Yup.ValidationError).message;
  }
}

function getTotalError(totalCents: number): string | undefined {
  if (totalCents < 0) {
    return 'The total cannot be negative. Reduce the discount.';
  }
  return totalCents > MAX_AMOUNT_CENTS ? 'The total can be at most €1 billion.' : undefined;
}

/** Validates `values` and computes the total. A report without hours needs no rate. */
export function evaluateStatement(
  values: StatementValues,
  { labourHours, materialsCents }: Omit<ReportTotals, 'lineCount'>,
  locale: string,
): StatementEvaluation {
  const notesError = getNotesError(values.notes);
  const rate = parseTypedNumber(labourHours > 0 ? values.labourRate : '0', locale, LABOUR_RATE_RULE);
  if (rate.error !== undefined) {
    return { amounts: null, errors: { labourRate: rate.error, notes: notesError } };
  }
  const labourCents = multiplyCents(labourHours, rate.scaledValue);
  const totalCents = labourCents + materialsCents + sumExtraLines(values.extraLines);
  return {
    amounts: { labourRateCents: rate.scaledValue, labourCents, totalCents },
    errors: { notes: notesError, total: getTotalError(totalCents) },
  };
}

/** A decimal keypad has no minus key, so `kind` carries the sign. */
export interface ExtraLineValues {
  kind: 'charge' | 'discount';
  description: string;
  amount: string;
}

export function createExtraLineSchema(locale: string): Yup.AnyObjectSchema {
  return Yup.object({
    description: nameSchema.required('Say what this line is for.'),
    amount: createNumberSchema(locale, EXTRA_AMOUNT_RULE),
  });
}

export function getExtraLineValues(line: ExtraLine | undefined, locale: string): ExtraLineValues {
  return {
    kind: line && line.amountCents < 0 ? 'discount' : 'charge',
    description: line?.description ?? '',
    amount: line ? formatCentsInput(Math.abs(line.amountCents), locale) : '',
  };
}

/** Converts valid `values`. A typed minus sign gives a discount, whichever `kind` is selected. */
export function buildExtraLine({ kind, description, amount }: ExtraLineValues, locale: string): ExtraLine {
  const { scaledValue: cents = 0 } = parseTypedNumber(amount, locale, EXTRA_AMOUNT_RULE);
  return { description: description.trim(), amountCents: kind === 'discount' ? 0 - Math.abs(cents) : cents };
}
