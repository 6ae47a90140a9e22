import { D50 } from './profile';

/** Three columns. */
type Matrix = number[][];

/** The x and y of white, red, green and blue. */
export type Chromaticities = number[];

const BRADFORD: Matrix = [
  [0.8951, -0.7502, 0.0389],
  [0.2664, 1.7135, -0.0685],
  [-0.1614, 0.0367, 1.0296]
];

const apply = ([a, b, c]: Matrix, [x, y, z]: number[]): number[] =>
  a.map((_, row) => a[row] * x + b[row] * y + c[row] * z);

const determinant = ([a, b, c]: Matrix): number =>
  a[0] * (b[1] * c[2] - b[2] * c[1]) -
  b[0] * (a[1] * c[2] - a[2] * c[1]) +
  c[0] * (a[1] * b[2] - a[2] * b[1]);

/** The vector that the matrix takes to `target`, by Cramer's rule. */
const solve = (matrix: Matrix, target: number[]): number[] =>
  matrix.map(
    (_, i) =>
      determinant(matrix.map((column, j) => (i === j ? target : column))) / determinant(matrix)
  );

/**
 * The XYZ of red, green and blue under D50, and the adaptation that brings them there
 * (ICC.1:2022, annex E).
 */
export function matricesOf(points: Chromaticities): { primaries: Matrix; adaptation: Matrix } {
  const [whitePoint, ...corners] = [0, 2, 4, 6].map(at => {
    const [x, y] = points.slice(at);
    return [x, y, 1 - x - y];
  });
  const white = whitePoint.map(value => value / whitePoint[1]);
  const [from, to] = [apply(BRADFORD, white), apply(BRADFORD, D50)];
  const adaptation = BRADFORD.map(column =>
    solve(
      BRADFORD,
      column.map((cone, i) => (cone * to[i]) / from[i])
    )
  );
  const weights = solve(corners, white);
  const primaries = corners.map((corner, i) =>
    apply(
      adaptation,
      corner.map(value => value * weights[i])
    )
  );
  return { primaries, adaptation };
}
