import { createFormatters } from './formatters';

const english = createFormatters('en');
const turkish = createFormatters('tr');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-16T12:00') }));
afterEach(() => jest.useRealTimers());

test.each([
  [0, '100 m'],
  [449, '400 m'],
  [450, '500 m'],
  [960, '1 km'],
  [1240, '1.2 km'],
  [49_990, '50 km'],
])('distanceM=%i is shown as "%s"', (distanceM, expectedText) => {
  expect(english.formatDistance(distanceM)).toBe(expectedText);
});

test('a Turkish distance has a decimal comma', () => {
  expect(turkish.formatDistance(1240)).toBe('1,2 km');
});

test('a whole rating keeps one decimal', () => {
  expect(english.formatRating(5)).toBe('5.0');
});

test.each([
  ['2027-01-16T12:05', 'just now'],
  ['2027-01-16T11:59:30', 'just now'],
  ['2027-01-16T11:59', '1 minute ago'],
  ['2027-01-16T10:00', '2 hours ago'],
  ['2027-01-13T12:00', '3 days ago'],
  ['2027-01-01T12:00', '2 weeks ago'],
  ['2026-11-01T12:00', '2 months ago'],
  ['2025-12-01T12:00', '1 year ago'],
])('the relative time of %s is "%s"', (date, expectedText) => {
  expect(english.formatRelativeTime(date)).toBe(expectedText);
});

test('a short relative time abbreviates its unit', () => {
  expect(turkish.formatShortRelativeTime('2027-01-16T10:00')).toBe('2 sa önce');
});

test.each([
  ['2027-01-16T00:01', 'Today'],
  ['2027-01-15T23:59', 'Yesterday'],
  ['2027-01-12T12:00', 'Tue 12 Jan'],
  ['2026-12-31T12:00', '31 December 2026'],
])('the day of %s is "%s"', (date, expectedText) => {
  expect(english.formatDay(date)).toBe(expectedText);
});

test.each([
  ['2027-01-16T09:38', '09:38'],
  ['2027-01-15T23:59', 'Yesterday'],
  ['2027-01-12T12:00', 'Tue'],
  ['2027-01-09T12:00', '9 Jan'],
])('the timestamp of %s is "%s"', (date, expectedText) => {
  expect(english.formatTimestamp(date)).toBe(expectedText);
});
