import {
  formatDate,
  formatDateTime,
  formatDay,
  formatDuration,
  formatIsoMonth,
  formatRelativeTime,
  formatTime,
  formatTimer,
  formatTimestamp,
  getElapsedSeconds,
  getGreeting,
} from './dates';

const now = new Date('2027-01-10T22:10:00+01:00');

test('a UTC instant is shown in the device time zone', () => {
  expect(formatTime('2027-01-10T21:08:00Z')).toBe('22:08');
});

test('a check-in at 23:30 UTC on 31 January belongs to February in Rome', () => {
  expect(formatIsoMonth('2027-01-31T23:30:00Z')).toBe('2027-02');
});

test('a day without a time keeps its date', () => {
  expect(formatDate('2027-01-04')).toBe('4 Jan 2027');
});

test('a date includes its year only when that is not the current year', () => {
  expect(formatDateTime('2027-01-04T08:15:00Z', now)).toBe('4 Jan, 09:15');
  expect(formatDateTime('2026-12-30T08:15:00Z', now)).toBe('30 Dec 2026, 09:15');
});

test('a timestamp includes its date only when that is not today', () => {
  expect(formatTimestamp('2027-01-09T23:05:00Z', now)).toBe('00:05');
  expect(formatTimestamp('2027-01-09T22:55:00Z', now)).toBe('9 Jan, 23:55');
});

test.each([
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2027-01-04', 'Mon 4 Jan'],
])('formatDay(%s) is %s', (day, expected) => {
  expect(formatDay(day, now)).toBe(expected);
});

test.each([
  ['2027-01-10T22:12:00+01:00', 'just now'],
  ['2027-01-10T22:09:01+01:00', 'just now'],
  ['2027-01-10T22:09:00+01:00', '1 min ago'],
  ['2027-01-10T21:10:00+01:00', '1 h ago'],
  ['2027-01-09T08:00:00+01:00', 'yesterday'],
  ['2027-01-04T08:00:00+01:00', 'on 4 Jan'],
])('formatRelativeTime(%s) is %s', (instant, expected) => {
  expect(formatRelativeTime(instant, now)).toBe(expected);
});

test.each([
  [0, '0 min'],
  [2700, '45 min'],
  [3590, '1 h'],
  [8760, '2 h 26 min'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test('elapsed time is real time across a daylight saving change', () => {
  expect(getElapsedSeconds('2027-03-28T01:30:00', '2027-03-28T03:30:00')).toBe(3600);
});

test('elapsed time is zero when the device clock is behind the start', () => {
  expect(getElapsedSeconds('2027-01-10T22:11:00+01:00', now)).toBe(0);
});

test('a timer pads each part to two digits', () => {
  expect(formatTimer(5047)).toBe('01:24:07');
});

test.each([
  ['02:00', 'Good evening'],
  ['08:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['18:00', 'Good evening'],
])('the greeting at %s is %s', (time, expected) => {
  expect(getGreeting(new Date(`2027-01-10T${time}`))).toBe(expected);
});
