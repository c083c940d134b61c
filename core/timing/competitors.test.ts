import { findCompetitorIndex } from './competitors';

const LABELS = ['14 - Ana Diaz - 360 Sprint', '7x - Bo Lund', '07 Cy Park', 'Dee Moss #7', '5 Heat', '5 Final'];

test.each([
  ['14', 0],
  ['7X', 1],
  ['07', 2],
  ['#7', 3],
  ['360', -1],
  ['5', -1],
  [null, -1],
])('car number %j selects index %d', (carNumber, expected) => {
  expect(findCompetitorIndex(LABELS, carNumber)).toBe(expected);
});
