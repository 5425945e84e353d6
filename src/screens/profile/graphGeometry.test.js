import { computeTicks, createScale } from './graphGeometry';

test.each([
  [
    [0, 0],
    [0, 5, 10],
  ],
  [
    [120, 286],
    [100, 200, 300],
  ],
  [
    [1000, 1000],
    [990, 995, 1000],
  ],
  [
    [0, 1000],
    [0, 500, 1000],
  ],
  [
    [499, 1000],
    [0, 500, 1000],
  ],
])('scores %j get the ticks %j', (scores, expectedTicks) => {
  expect(computeTicks(scores, 1000)).toEqual(expectedTicks);
});

test('a touch outside the plot selects the nearest end', () => {
  const scale = createScale({
    dayCount: 90,
    ticks: [0, 5, 10],
    plot: { left: 30, right: 300, top: 0, bottom: 100 },
  });

  expect([-20, 900].map(scale.getNearestIndex)).toEqual([0, 89]);
});
