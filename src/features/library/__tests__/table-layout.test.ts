import { calculateColumnWeights } from '../utils/table-layout';

const SHORT_ROWS = [
  ['Type', 'Wedge', 'Output', 'SVR'],
  ['Hypovolemic', 'Low', 'Low', 'High'],
];

describe('calculateColumnWeights', () => {
  it('fits four short columns in a 320-point window', () => {
    expect(calculateColumnWeights(SHORT_ROWS, 262, 1)).toHaveLength(4);
  });

  it('returns null when large text would split a word', () => {
    expect(calculateColumnWeights(SHORT_ROWS, 262, 2)).toBeNull();
  });

  it('returns null when cells would wrap over more than three lines', () => {
    const longCell = 'weak legs first and then the arms and the diaphragm';

    expect(calculateColumnWeights([['Disease', longCell, longCell]], 262, 1)).toBeNull();
  });

  it('gives more width to the column with longer text', () => {
    expect(calculateColumnWeights([['12', '12345678']], 210, 1)).toEqual([40, 160]);
  });
});
