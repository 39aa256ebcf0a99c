import { calculateTiming } from './lung-model';
import type { LabSettings } from './settings';
import { type Sample, sampleBreath } from './waveform';

export type Signal = 'pressure' | 'flow' | 'volume';

/** Axes grow in coarse steps, so that a slider moves the curve and seldom the scale. */
const AXIS_STEPS: Record<Signal, number> = { pressure: 10, flow: 20, volume: 200 };
const MIN_AXIS_LIMITS: Record<Signal, number> = { pressure: 30, flow: 60, volume: 600 };
const MIN_WINDOW_SECONDS = 6;
const TIME_TICK_SECONDS = 2;
/** The end of the previous exhalation shows the PEEP, and any flow that has not reached zero. */
const LEAD_IN_SECONDS = 0.3;

export interface Point {
  x: number;
  y: number;
}

export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

export interface Chart {
  xAxis: Axis;
  yAxis: Axis;
  points: Point[];
  referencePoints: Point[];
  /** The point at which a loop shows its direction. */
  arrowIndex?: number;
}

function buildSignalAxis(signal: Signal, samples: Sample[]): Axis {
  const magnitude = Math.round(Math.max(...samples.map((sample) => Math.abs(sample[signal]))));
  const step = AXIS_STEPS[signal];
  const max = Math.max(MIN_AXIS_LIMITS[signal], step * Math.ceil(magnitude / step));
  const min = signal === 'flow' ? -max : 0;
  return { min, max, ticks: [min, (min + max) / 2, max] };
}

/** Spans one whole breath and the next inspiration for each of `settingsList`. */
function buildTimeAxis(settingsList: LabSettings[]): Axis {
  const durations = settingsList
    .map(calculateTiming)
    .map(({ cycleTime, inspiratoryTime }) => LEAD_IN_SECONDS + cycleTime + inspiratoryTime);
  const intervalCount = Math.ceil(Math.max(MIN_WINDOW_SECONDS, ...durations) / TIME_TICK_SECONDS);
  return {
    min: 0,
    max: intervalCount * TIME_TICK_SECONDS,
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => index * TIME_TICK_SECONDS),
  };
}

/** Repeats the breath past both ends of `timeAxis`. The drawing clips the excess. */
function sampleWindow(settings: LabSettings, timeAxis: Axis): Sample[] {
  const { cycleTime } = calculateTiming(settings);
  const samples = sampleBreath(settings);
  const startTimes = Array.from(
    { length: Math.ceil(timeAxis.max / cycleTime) + 1 },
    (_, index) => LEAD_IN_SECONDS + (index - 1) * cycleTime,
  );
  return startTimes.flatMap((startTime) =>
    samples.map((sample) => ({ ...sample, time: startTime + sample.time })),
  );
}

function selectPoints(samples: Sample[], xKey: keyof Sample, yKey: Signal): Point[] {
  return samples.map((sample) => ({ x: sample[xKey], y: sample[yKey] }));
}

export function buildScalarCharts(settings: LabSettings, reference: LabSettings) {
  const timeAxis = buildTimeAxis([settings, reference]);
  const samples = sampleWindow(settings, timeAxis);
  const referenceSamples = sampleWindow(reference, timeAxis);
  const buildChart = (signal: Signal): Chart => ({
    xAxis: timeAxis,
    yAxis: buildSignalAxis(signal, [...samples, ...referenceSamples]),
    points: selectPoints(samples, 'time', signal),
    referencePoints: selectPoints(referenceSamples, 'time', signal),
  });

  return {
    pressure: buildChart('pressure'),
    flow: buildChart('flow'),
    volume: buildChart('volume'),
  };
}

function sampleLoop(settings: LabSettings): Sample[] {
  const samples = sampleBreath(settings);
  return [...samples, ...samples.slice(0, 1)];
}

export function buildLoopCharts(settings: LabSettings, reference: LabSettings) {
  const samples = sampleLoop(settings);
  const referenceSamples = sampleLoop(reference);
  const halfVolume = Math.max(...samples.map(({ volume }) => volume)) / 2;
  const buildChart = (xSignal: Signal, ySignal: Signal): Chart => ({
    xAxis: buildSignalAxis(xSignal, [...samples, ...referenceSamples]),
    yAxis: buildSignalAxis(ySignal, [...samples, ...referenceSamples]),
    points: selectPoints(samples, xSignal, ySignal),
    referencePoints: selectPoints(referenceSamples, xSignal, ySignal),
    arrowIndex: samples.findIndex(({ flow, volume }) => flow < 0 && volume < halfVolume),
  });

  return {
    pressureVolume: buildChart('pressure', 'volume'),
    flowVolume: buildChart('volume', 'flow'),
  };
}
