import { formatDay, formatMonth, getMonthIndex } from './dates';

// A timestamp without an offset is in the device's time zone.
const NOW = new Date('2027-02-01T00:30:00');

test.each([
  ['2027-01-31T23:59:00', 'January'],
  ['2026-01-15T12:00:00', 'January 2026'],
])('the month of %s is shown as "%s"', (timestamp, expected) => {
  expect(formatMonth(getMonthIndex(timestamp), NOW)).toBe(expected);
});

test.each([
  ['2027-02-01T00:00:00', 'Today'],
  ['2027-01-31T23:59:00', 'Yesterday'],
  ['2027-01-07T12:00:00', '7 Jan'],
])('the day of %s is shown as "%s"', (timestamp, expected) => {
  expect(formatDay(timestamp, NOW)).toBe(expected);
});
