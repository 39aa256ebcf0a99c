import { fireEvent, render, screen } from '@testing-library/react-native';

import { layOutTrend } from '../trend-layout';
import { TrendChart } from '../TrendChart';

const SIZE = { width: 316, height: 116 };
const POINTS = [
  { label: 'Mar 1', percent: 0 },
  { label: 'Mar 2', percent: 50 },
  { label: 'Mar 3', percent: null },
  { label: 'Mar 4', percent: 100 },
];

function touchChart(locationX: number) {
  render(<TrendChart title="Accuracy" points={POINTS} passLinePercent={65} />);
  const plot = screen.getByRole('img');
  fireEvent(plot, 'layout', { nativeEvent: { layout: SIZE } });
  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX } });
}

it('splits the line at a gap', () => {
  expect(layOutTrend(POINTS, 65, SIZE).segments).toMatchObject([
    [
      { x: 8, y: 108 },
      { x: 108, y: 58 },
    ],
    [{ x: 308, y: 8 }],
  ]);
});

it('keeps the pass line in view when every point is far below it', () => {
  expect(layOutTrend([{ label: 'Mar 1', percent: 10 }], 65, SIZE).passLineY).toBe(26.75);
});

it('shows the value of the touched point', () => {
  touchChart(100);

  expect(screen.getByText('Mar 2: 50%')).toBeOnTheScreen();
});

it('shows the nearest value for a touch on a gap', () => {
  touchChart(220);

  expect(screen.getByText('Mar 4: 100%')).toBeOnTheScreen();
});
