import '../../locales/i18n';
import { formatDueDate, formatTimeUntil } from './dueDates';

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 12, 23, 59)));

test.each([
  ['2026-03-10', 'Overdue by 2 days'],
  ['2026-03-11', 'Overdue by 1 day'],
  ['2026-03-12', 'Due today'],
  ['2026-03-13', 'Due tomorrow'],
  ['2026-03-29', 'Due Mar 29'],
])('formatDueDate(%s) is "%s"', (date, expected) => {
  expect(formatDueDate(date)).toBe(expected);
});

test.each([
  ['2026-03-13', 'Due tomorrow'],
  ['2026-03-24', 'In 12 days'],
  ['2026-04-30', 'In 7 weeks'],
  ['2026-09-12', 'In 6 months'],
  ['2028-03-12', 'In 2 years'],
])('formatTimeUntil(%s) is "%s"', (date, expected) => {
  expect(formatTimeUntil(date)).toBe(expected);
});
