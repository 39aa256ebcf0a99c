import type { Axis, Chart, Point } from './charts';

/** Keeps a stroke at the end of an axis inside the drawing. */
const INSET = 2;
const ARROW_LENGTH = 8;
const ARROW_HALF_ANGLE = Math.PI / 6;

export interface Size {
  width: number;
  height: number;
}

/** Returns a function that converts a point from axis units to drawing coordinates. */
function createProjection(xAxis: Axis, yAxis: Axis, { width, height }: Size) {
  const scaleValue = (value: number, { min, max }: Axis, length: number) =>
    INSET + ((length - 2 * INSET) * (value - min)) / (max - min);

  return ({ x, y }: Point): Point => ({
    x: scaleValue(x, xAxis, width),
    y: height - scaleValue(y, yAxis, height),
  });
}

function formatPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the path of an arrowhead at `points[tipIndex]`, in the direction of the line. */
function formatArrowPath(points: Point[], tipIndex: number): string {
  const [previous, tip] = [points[tipIndex - 1], points[tipIndex]];
  if (!previous || !tip) return '';

  const direction = Math.atan2(tip.y - previous.y, tip.x - previous.x);
  const getEndpoint = (angle: number) => ({
    x: tip.x - ARROW_LENGTH * Math.cos(direction + angle),
    y: tip.y - ARROW_LENGTH * Math.sin(direction + angle),
  });
  return formatPath([getEndpoint(-ARROW_HALF_ANGLE), tip, getEndpoint(ARROW_HALF_ANGLE)]);
}

/** Returns the SVG path data that draws `chart` at `size`. */
export function buildChartPaths(chart: Chart, size: Size) {
  const { xAxis, yAxis, arrowIndex } = chart;
  const projectPoint = createProjection(xAxis, yAxis, size);
  const points = chart.points.map(projectPoint);
  const line = formatPath(points);
  const gridLines = [
    ...xAxis.ticks.map((x) => [yAxis.min, yAxis.max].map((y) => projectPoint({ x, y }))),
    ...yAxis.ticks.map((y) => [xAxis.min, xAxis.max].map((x) => projectPoint({ x, y }))),
  ];

  return {
    grid: gridLines.map(formatPath).join(''),
    area: `${line}V${projectPoint({ x: 0, y: 0 }).y}H${points[0]?.x}Z`,
    reference: formatPath(chart.referencePoints.map(projectPoint)),
    trace: arrowIndex === undefined ? line : line + formatArrowPath(points, arrowIndex),
  };
}
