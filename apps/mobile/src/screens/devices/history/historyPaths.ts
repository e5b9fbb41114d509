import type { HistoryInterval } from '@crewfold/api-client';

/** An interval may be shorter than the time between a device's readings, so only a longer silence breaks the line. */
export function splitAtGaps(intervals: readonly HistoryInterval[], maxGapMs: number): HistoryInterval[][] {
  const runs: HistoryInterval[][] = [];
  intervals.forEach((interval, index) => {
    const previous = intervals[index - 1];
    if (previous && Date.parse(interval.start) - Date.parse(previous.start) <= maxGapMs) {
      runs.at(-1)?.push(interval);
    } else {
      runs.push([interval]);
    }
  });
  return runs;
}

/** Returns SVG paths: the line of the means, in which a lone interval is a dot, and the band of the extremes. */
export function buildHistoryPaths(
  runs: readonly HistoryInterval[][],
  getX: (interval: HistoryInterval) => number,
  getY: (value: number) => number,
): { line: string; band: string } {
  const joinPoints = (run: HistoryInterval[], key: 'minValue' | 'mean' | 'maxValue') =>
    run.map((interval) => `${getX(interval).toFixed(1)},${getY(interval[key]).toFixed(1)}`).join('L');
  return {
    line: runs.map((run) => `M${joinPoints(run, 'mean')}h0.01`).join(''),
    band: runs.map((run) => `M${joinPoints(run, 'maxValue')}L${joinPoints([...run].reverse(), 'minValue')}Z`).join(''),
  };
}
