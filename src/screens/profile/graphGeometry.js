const TICK_STEPS = [5, 10, 25, 50, 100, 150, 200, 250, 500];

/** Returns three round, ascending axis values that span `scores` within 0 to `maxScore`. */
export function computeTicks(scores, maxScore) {
  const lowest = Math.min(...scores);
  const highest = Math.max(...scores);
  return TICK_STEPS.map(step => {
    const bottom = Math.min(lowest - (lowest % step), maxScore - 2 * step);
    return [bottom, bottom + step, bottom + 2 * step];
  }).find(ticks => ticks[2] >= highest);
}

/** Maps day indexes and scores into `plot`, which is `{left, right, top, bottom}`. */
export function createScale({ dayCount, ticks, plot }) {
  const dayWidth = (plot.right - plot.left) / (dayCount - 1);
  const pointHeight = (plot.bottom - plot.top) / (ticks[2] - ticks[0]);
  return {
    getX: index => plot.left + index * dayWidth,
    getY: score => plot.bottom - (score - ticks[0]) * pointHeight,
    getNearestIndex: x =>
      Math.max(
        0,
        Math.min(dayCount - 1, Math.round((x - plot.left) / dayWidth)),
      ),
  };
}
