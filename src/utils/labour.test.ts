import { findVisitOffers } from './labour';

const DATE = '2027-01-10';

const buildVisit = (minutes, overrides = {}) => ({
  checkInAt: `${DATE}T08:00:00Z`,
  durationSeconds: minutes * 60,
  autoClosed: false,
  ...overrides,
});
const getOfferedHours = (visits, lines = []) => findVisitOffers(visits, lines).map(({ hours }) => hours);

test.each([
  [146, 2.5],
  [142, 2.25],
  [2, 0.25],
])('a visit of %p minutes is offered as %p hours', (minutes, hours) => {
  expect(getOfferedHours([buildVisit(minutes)])).toEqual([hours]);
});

test('an offer is dated by the check-in in Rome', () => {
  expect(findVisitOffers([buildVisit(60, { checkInAt: '2027-01-31T23:30:00Z' })], [])[0].date).toBe('2027-02-01');
});

test('open and auto-closed visits are not offered', () => {
  const visits = [buildVisit(0, { durationSeconds: null }), buildVisit(840, { autoClosed: true })];

  expect(getOfferedHours(visits)).toEqual([]);
});

test('a line accounts for one visit of its length', () => {
  expect(getOfferedHours([buildVisit(60), buildVisit(60), buildVisit(120)], [{ date: DATE, hours: 1 }])).toEqual([
    1, 2,
  ]);
});

test('a day whose hours were entered by hand has no offer', () => {
  expect(getOfferedHours([buildVisit(60), buildVisit(120)], [{ date: DATE, hours: 3 }])).toEqual([]);
});

test('materials and the hours of other days do not hide an offer', () => {
  const lines = [
    { date: DATE, hours: null },
    { date: '2027-01-09', hours: 1 },
  ];

  expect(getOfferedHours([buildVisit(60)], lines)).toEqual([1]);
});
