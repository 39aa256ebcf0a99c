import { buildChartPaths } from '../utils/chart-paths';
import { buildLoopCharts, buildScalarCharts } from '../utils/charts';
import { DEFAULT_SETTINGS } from '../utils/settings';

it('keeps the scale during a small change', () => {
  const { pressure } = buildScalarCharts({ ...DEFAULT_SETTINGS, peep: 10 }, DEFAULT_SETTINGS);

  expect(pressure.yAxis.ticks).toEqual([0, 15, 30]);
});

it('extends an axis to hold the reference curve', () => {
  const { pressure } = buildScalarCharts(DEFAULT_SETTINGS, { ...DEFAULT_SETTINGS, compliance: 15 });

  expect(pressure.yAxis.max).toBe(50);
});

it('shows a whole breath at the lowest rate', () => {
  const { flow } = buildScalarCharts({ ...DEFAULT_SETTINGS, rate: 6 }, DEFAULT_SETTINGS);

  expect(flow.xAxis.max).toBe(12);
});

it('fills the time axis at the highest rate', () => {
  const { flow } = buildScalarCharts({ ...DEFAULT_SETTINGS, rate: 35 }, DEFAULT_SETTINGS);

  expect(flow.points[0]?.x).toBeLessThan(0);
  expect(flow.points.at(-1)?.x).toBeGreaterThan(6);
});

it('closes the flow-volume loop at the start of inspiration', () => {
  const { points } = buildLoopCharts(DEFAULT_SETTINGS, DEFAULT_SETTINGS).flowVolume;

  expect([points[0], points.at(-1)]).toEqual([
    { x: 0, y: 45 },
    { x: 0, y: 45 },
  ]);
});

it('draws larger values higher and further right', () => {
  const axis = { min: 0, max: 10, ticks: [] };
  const points = [
    { x: 0, y: 0 },
    { x: 10, y: 10 },
  ];
  const chart = { xAxis: axis, yAxis: axis, points, referencePoints: points };

  expect(buildChartPaths(chart, { width: 100, height: 50 }).trace).toBe('M2.0 48.0L98.0 2.0');
});
