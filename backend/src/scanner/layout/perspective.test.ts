import { composeTransforms, createRotation } from '../image/homography';
import { estimateRectification, transformRegions } from './perspective';

const COLUMN_COUNT = 3;
const TABLE = Array.from({ length: 15 * COLUMN_COUNT }, (_, index) => ({
  x: (index % COLUMN_COUNT) * 300,
  y: Math.floor(index / COLUMN_COUNT) * 30,
  length: 90,
  thickness: 20,
  angle: 0,
}));
const PHOTO = transformRegions(TABLE, composeTransforms([1, 0, 0, 0, 1, 0, 0.0003, 0.0002, 1], createRotation(0.2)));

function measureRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

test('makes the rows of a tilted table horizontal', () => {
  const lastRow = transformRegions(PHOTO, estimateRectification(PHOTO)).slice(-COLUMN_COUNT);
  expect(measureRange(lastRow.map((region) => region.y))).toBeLessThan(1);
});

test('makes the columns of a tilted table vertical', () => {
  const firstColumn = transformRegions(PHOTO, estimateRectification(PHOTO)).filter(
    (_, index) => index % COLUMN_COUNT === 0,
  );
  expect(measureRange(firstColumn.map((region) => region.x))).toBeLessThan(3);
});

test('does not move the text of a screenshot', () => {
  const corner = transformRegions(TABLE, estimateRectification(TABLE)).at(-1);
  expect(corner).toMatchObject({ x: expect.closeTo(600), y: expect.closeTo(420) });
});
