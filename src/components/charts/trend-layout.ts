/** Leaves room for the marker at the chart's edges. */
const INSET = 8;
const AXIS_MARGIN_PERCENT = 15;
/** A sparse chart marks each position with a grid line. A dense one reads better without. */
const MAX_GRID_LINE_COUNT = 10;

export interface TrendPoint {
  label: string;
  /** Null leaves a gap in the line. */
  percent: number | null;
}

export interface PlottedPoint {
  label: string;
  percent: number;
  x: number;
  y: number;
}

/** Converts `points` to coordinates, split into one segment for each run without a gap. */
export function layOutTrend(
  points: TrendPoint[],
  passLinePercent: number,
  { width, height }: { width: number; height: number },
) {
  const percents = [passLinePercent, ...points.flatMap(({ percent }) => percent ?? [])];
  const minPercent = Math.max(0, Math.min(...percents) - AXIS_MARGIN_PERCENT);
  const maxPercent = Math.min(100, Math.max(...percents) + AXIS_MARGIN_PERCENT);
  const getX = (index: number) =>
    INSET + ((width - 2 * INSET) * index) / Math.max(1, points.length - 1);
  const getY = (percent: number) =>
    INSET + ((height - 2 * INSET) * (maxPercent - percent)) / (maxPercent - minPercent);

  const segments: PlottedPoint[][] = [[]];
  for (const [index, { label, percent }] of points.entries()) {
    if (percent === null) segments.push([]);
    else segments.at(-1)?.push({ label, percent, x: getX(index), y: getY(percent) });
  }
  return {
    segments: segments.filter((segment) => segment.length > 0),
    gridLineXs: points.length <= MAX_GRID_LINE_COUNT ? points.map((_, index) => getX(index)) : [],
    passLineY: getY(passLinePercent),
  };
}

export function findNearestPoint(points: PlottedPoint[], x: number): PlottedPoint | undefined {
  return [...points].sort((first, second) => Math.abs(first.x - x) - Math.abs(second.x - x))[0];
}
