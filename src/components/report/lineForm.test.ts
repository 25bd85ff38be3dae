import workedValues from '../../../fixtures/worked-values.json';
import { formatCentsInput, formatNumberInput } from '../../utils/typedNumbers';
import { convertToLine, createLineSchema, getInitialValues, getMaterialCents, stepHours } from './lineForm';

const MATERIAL = { ...getInitialValues(undefined, 'en-GB'), description: 'Copper pipe', unitPrice: '12.50' };

const validateLabour = (values, locale = 'en-GB') =>
  createLineSchema('labour', locale).validateSync({ date: '2025-01-10', hours: '1', ...values });

afterEach(() => jest.useRealTimers());

describe.each(['it-IT', 'en-GB'])('in %s', (locale) => {
  test.each(workedValues.materialLines)('$quantity × $unitPriceCents cents is $totalCents cents', (row) => {
    const values = {
      ...MATERIAL,
      quantity: formatNumberInput(row.quantity, locale),
      unitPrice: formatCentsInput(row.unitPriceCents, locale),
    };

    expect(createLineSchema('material', locale).isValidSync(values)).toBe(true);
    expect(getMaterialCents(values, locale)).toBe(row.totalCents);
    expect(convertToLine('material', values, locale)).toMatchObject({
      quantity: row.quantity,
      unitPriceCents: row.unitPriceCents,
    });
  });

  test.each(workedValues.acceptedHours)('%p hours are accepted', (hours) => {
    const values = validateLabour({ hours: formatNumberInput(hours, locale), description: '' }, locale);

    expect(convertToLine('labour', values, locale).hours).toBe(hours);
  });

  test.each([...workedValues.refusedHours.map((hours) => formatNumberInput(hours, locale)), '2,30'])(
    '%p hours are refused',
    (hours) => {
      expect(() => validateLabour({ hours }, locale)).toThrow(/^Hours must be between 0[.,]25 and 24/);
    },
  );
});

test.each([
  [{ description: ' ' }, 'Describe the material.'],
  [{ description: 'x'.repeat(121) }, 'at most 120 characters'],
  [{ unit: '' }, 'Enter the unit.'],
  [{ quantity: '0' }, 'greater than 0'],
  [{ quantity: '1000000.001' }, 'at most 1 million'],
  [{ quantity: '0.0005' }, 'at most 3 decimals'],
  [{ unitPrice: '-1' }, 'between €0 and €1 million'],
  [{ unitPrice: '1000000.01' }, 'between €0 and €1 million'],
  [{ quantity: '1000.001', unitPrice: '1000000' }, 'at most €1 billion'],
])('material refusal %# names its cause', (values, message) => {
  expect(() => createLineSchema('material', 'en-GB').validateSync({ ...MATERIAL, ...values })).toThrow(message);
});

test('at 00:30 on 1 July in Rome, labour may be dated 1 July but not 2 July', () => {
  jest.useFakeTimers({ now: new Date('2027-06-30T22:30:00Z') });

  expect(getInitialValues(undefined, 'en-GB').date).toBe('2027-07-01');
  expect(validateLabour({ date: '2027-07-01' }).date).toBe('2027-07-01');
  expect(() => validateLabour({ date: '2027-07-02' })).toThrow('The date cannot be after today.');
});

test.each([
  ['2,5', 'up', 2.75],
  ['2,5', 'down', 2.25],
  ['2,30', 'up', 2.5],
  ['2,30', 'down', 2.25],
  ['30', 'down', 24],
  ['', 'up', 0.25],
])('hours "%s" step %s to %d', (text, direction, expectedHours) => {
  expect(stepHours(text, 'it-IT', direction)).toBe(expectedHours);
});
