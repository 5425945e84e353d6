import { formatDateRange } from './dates';

test.each([
  ['2027-02-01', '2027-05-30', 'Feb 1 – May 30'],
  ['2026-08-27', '2026-12-05', 'Aug 27 – Dec 5, 2026'],
  ['2027-02-01', '2029-05-30', 'Feb 1, 2027 – May 30, 2029'],
])('in 2027, %s to %s reads "%s"', (startDate, endDate, expected) => {
  jest.setSystemTime(new Date(2027, 0, 15));

  expect(formatDateRange(startDate, endDate)).toBe(expected);
});
