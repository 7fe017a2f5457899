import { SQUARE_ROUNDING } from '../ui/StageSquare';

const PITCH = 10;
export const SQUARE = 8.4;
export const CORNER = Number((SQUARE * SQUARE_ROUNDING).toFixed(1));

const SIDE = (SQUARE - 2 * CORNER).toFixed(1);
const arc = (dx: number, dy: number): string =>
  `a${CORNER} ${CORNER} 0 0 1 ${dx * CORNER} ${dy * CORNER}`;
const OUTLINE = `m${CORNER} 0h${SIDE}${arc(1, 1)}v${SIDE}${arc(-1, 1)}h-${SIDE}${arc(-1, -1)}v-${SIDE}${arc(1, -1)}z`;

/** The length of a row or a column of so many squares. */
export function gridLength(count: number): number {
  return (count - 1) * PITCH + SQUARE;
}

export function squareAt(
  index: number,
  columns: number,
): { x: number; y: number } {
  return {
    x: (index % columns) * PITCH,
    y: Math.floor(index / columns) * PITCH,
  };
}

/** Many squares as one path, so that a grid is six nodes and not a hundred. */
export function squaresPath(indexes: number[], columns: number): string {
  return indexes
    .map(index => squareAt(index, columns))
    .map(({ x, y }) => `M${x} ${y}${OUTLINE}`)
    .join('');
}
