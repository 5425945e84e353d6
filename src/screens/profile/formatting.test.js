import '../../locales/i18n';
import { formatDuration, formatMonthRange, formatPoints } from './formatting';

test.each([
  ['2026-01-01T13:00', 'under a day'],
  ['2026-01-02T12:00', '1 day'],
  ['2026-01-22T12:00', '3 weeks'],
  ['2026-05-01T12:00', '4 months'],
])('from noon on 1 January to %s is "%s"', (end, expectedText) => {
  expect(formatDuration('2026-01-01T12:00', end)).toBe(expectedText);
});

test('a range within one month names it once', () => {
  expect(formatMonthRange('2026-03-02', '2026-03-20')).toBe('Mar 2026');
});

test('points carry their sign', () => {
  expect([1200, 0, -50].map(formatPoints)).toEqual(['+1,200', '0', '−50']);
});
