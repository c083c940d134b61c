export interface Span {
  left: number;
  right: number;
}

export interface Box extends Span {
  top: number;
  bottom: number;
}

export function getWidth(span: Span): number {
  return span.right - span.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterX(span: Span): number {
  return (span.left + span.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

/** Negative for disjoint spans: minus the gap between them. */
export function measureOverlap(first: Span, second: Span): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

export function createBox(centerX: number, centerY: number, width: number, height: number): Box {
  return {
    left: centerX - width / 2,
    right: centerX + width / 2,
    top: centerY - height / 2,
    bottom: centerY + height / 2,
  };
}

export function padBox(box: Box, paddingX: number, paddingY: number = paddingX): Box {
  return {
    left: box.left - paddingX,
    right: box.right + paddingX,
    top: box.top - paddingY,
    bottom: box.bottom + paddingY,
  };
}

export function mergeBoxes(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    right: Math.max(...boxes.map((box) => box.right)),
    top: Math.min(...boxes.map((box) => box.top)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** True if the boxes share more than half of the smaller one's height. */
export function isOnSameLine(first: Box, second: Box): boolean {
  const sharedHeight = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
  return sharedHeight > Math.min(getHeight(first), getHeight(second)) / 2;
}

export function isIntersecting(first: Box, second: Box): boolean {
  return isOnSameLine(first, second) && measureOverlap(first, second) > 0;
}
