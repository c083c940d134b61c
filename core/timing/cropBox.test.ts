import { dragCropCorner, moveCropBox } from './cropBox';

const BOX = { left: 0.25, top: 0.25, right: 0.5, bottom: 0.5 };

test('a corner stops at the edge of the image, and short of the opposite corner', () => {
  expect(dragCropCorner(BOX, { horizontal: 'right', vertical: 'bottom' }, 2, -2)).toEqual({
    ...BOX,
    right: 1,
    bottom: 0.35,
  });
});

test('a box keeps its size when it is moved against an edge', () => {
  expect(moveCropBox(BOX, -2, 2)).toEqual({ left: 0, right: 0.25, top: 0.75, bottom: 1 });
});
