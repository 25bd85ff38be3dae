import workedValues from '../../fixtures/worked-values.json';
import { multiplyCents, sumValues } from './money';
import { buildExtraLine, evaluateStatement, getDefaultValues, getExtraLineValues } from './statementForm';

const REPORT = { labourHours: 2.5, materialsCents: 3750 };

function evaluate(values, report = REPORT, locale = 'en-GB') {
  return evaluateStatement({ labourRate: '40', extraLines: [], notes: '', ...values }, report, locale);
}

describe.each(['en-GB', 'it-IT'])('in %s', (locale) => {
  test.each(workedValues.statements)('the worked statement totals $totalCents cents', (row) => {
    const report = {
      labourHours: sumValues(row.labourHours),
      materialsCents: sumValues(row.materials.map((line) => multiplyCents(line.quantity, line.unitPriceCents))),
    };
    const values = getDefaultValues({ labourRateCents: row.labourRateCents, extraLines: [], notes: null }, locale);

    expect(evaluate(values, report, locale).amounts).toEqual({
      labourRateCents: row.labourRateCents,
      labourCents: row.labourCents,
      totalCents: row.totalCents,
    });
  });

  test.each([5000, -750, 0, -1_000_000_000_00])('an extra line of %d cents is unchanged by editing', (amountCents) => {
    const line = { description: 'Call-out', amountCents };

    expect(buildExtraLine(getExtraLineValues(line, locale), locale)).toEqual(line);
  });
});

test.each([
  ['', 'Enter your hourly rate.'],
  ['-1', 'The rate must be between €0 and €10,000 an hour.'],
  ['10000.01', 'The rate must be between €0 and €10,000 an hour.'],
  ['40.125', 'An amount can have at most 2 decimals.'],
])('the rate "%s" gives an error and no total', (labourRate, expectedError) => {
  expect(evaluate({ labourRate })).toMatchObject({ amounts: null, errors: { labourRate: expectedError } });
});

test('a report without hours needs no rate', () => {
  expect(evaluate({ labourRate: '' }, { labourHours: 0, materialsCents: 3750 }).amounts).toEqual({
    labourRateCents: 0,
    labourCents: 0,
    totalCents: 3750,
  });
});

test.each([
  [-13750, undefined],
  [-13751, 'The total cannot be negative. Reduce the discount.'],
  [1_000_000_000_00 - 13750, undefined],
  [1_000_000_000_00 - 13749, 'The total can be at most €1 billion.'],
])('with an extra line of %d cents, the error of the total is %s', (amountCents, expectedError) => {
  expect(evaluate({ extraLines: [{ description: 'Extra', amountCents }] }).errors.total).toBe(expectedError);
});

test('notes over the limit name it', () => {
  expect(evaluate({ notes: 'n'.repeat(1001) }).errors.notes).toBe('Use at most 1,000 characters.');
});

test.each([
  ['charge', '7,50', 750],
  ['discount', '7,50', -750],
  ['charge', '-7.50', -750],
  ['discount', '-7.50', -750],
])('a %s typed as "%s" is %d cents', (kind, amount, expectedCents) => {
  expect(buildExtraLine({ kind, description: 'Extra', amount }, 'en-GB').amountCents).toBe(expectedCents);
});
