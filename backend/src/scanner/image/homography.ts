export interface Point {
  x: number;
  y: number;
}

/** A projective transform as a row-major 3x3 matrix. */
export type Homography = readonly [number, number, number, number, number, number, number, number, number];

export function createTranslation(x: number, y: number): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

export function createScaling(x: number, y: number = x): Homography {
  return [x, 0, 0, 0, y, 0, 0, 0, 1];
}

export function createRotation(radians: number): Homography {
  return [Math.cos(radians), -Math.sin(radians), 0, Math.sin(radians), Math.cos(radians), 0, 0, 0, 1];
}

function multiplyMatrices(left: Homography, right: Homography): Homography {
  const multiplyRow = (a: number, b: number, c: number) =>
    [
      a * right[0] + b * right[3] + c * right[6],
      a * right[1] + b * right[4] + c * right[7],
      a * right[2] + b * right[5] + c * right[8],
    ] as const;
  return [
    ...multiplyRow(left[0], left[1], left[2]),
    ...multiplyRow(left[3], left[4], left[5]),
    ...multiplyRow(left[6], left[7], left[8]),
  ];
}

/** The transform that applies `transforms` from first to last. */
export function composeTransforms(...transforms: Homography[]): Homography {
  return transforms.reduce((composed, next) => multiplyMatrices(next, composed));
}

/** Returns the adjugate, which equals the inverse up to a scale factor that projection cancels. */
export function invertTransform([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  return [
    e * i - f * h,
    c * h - b * i,
    b * f - c * e,
    f * g - d * i,
    a * i - c * g,
    c * d - a * f,
    d * h - e * g,
    b * g - a * h,
    a * e - b * d,
  ];
}

export function transformPoint(matrix: Homography, { x, y }: Point): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}
