import { formatCount, getInitials, joinParts } from './text';

test.each([
  ['Idraulica Ferri', 'IF'],
  ['  čosić & Niccolò', 'ČN'],
  ['Bianchi', 'B'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('only a count of one is singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'visit'))).toEqual(['0 visits', '1 visit', '2 visits']);
});

test('joinParts omits empty parts', () => {
  expect(joinParts('Plumbing', null, '', false, 'Milano')).toBe('Plumbing · Milano');
});
