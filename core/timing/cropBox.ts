/** A rectangle in fractions of the image's width and height. */
export interface CropBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CropCorner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

export const FULL_CROP_BOX: CropBox = { left: 0, top: 0, right: 1, bottom: 1 };
const MIN_SIDE = 0.1;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function dragCropCorner(
  box: CropBox,
  { horizontal, vertical }: CropCorner,
  deltaX: number,
  deltaY: number,
): CropBox {
  const draggedEdges = {
    left: clampValue(box.left + deltaX, 0, box.right - MIN_SIDE),
    right: clampValue(box.right + deltaX, box.left + MIN_SIDE, 1),
    top: clampValue(box.top + deltaY, 0, box.bottom - MIN_SIDE),
    bottom: clampValue(box.bottom + deltaY, box.top + MIN_SIDE, 1),
  };
  return { ...box, [horizontal]: draggedEdges[horizontal], [vertical]: draggedEdges[vertical] };
}

export function moveCropBox(box: CropBox, deltaX: number, deltaY: number): CropBox {
  const offsetX = clampValue(deltaX, -box.left, 1 - box.right);
  const offsetY = clampValue(deltaY, -box.top, 1 - box.bottom);
  return { left: box.left + offsetX, right: box.right + offsetX, top: box.top + offsetY, bottom: box.bottom + offsetY };
}
