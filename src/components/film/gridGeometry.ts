import { SQUARE_ROUNDING } from '../ui/StageSquare';

const COLUMNS = 10;
const PITCH = 10;
export const SQUARE = 8.4;
export const GRID = (COLUMNS - 1) * PITCH + SQUARE;
export const CORNER = Number((SQUARE * SQUARE_ROUNDING).toFixed(1));

const SIDE = (SQUARE - 2 * CORNER).toFixed(1);
const turn = (dx: number, dy: number): string =>
  `a${CORNER} ${CORNER} 0 0 1 ${dx * CORNER} ${dy * CORNER}`;
const OUTLINE = `m${CORNER} 0h${SIDE}${turn(1, 1)}v${SIDE}${turn(-1, 1)}h-${SIDE}${turn(-1, -1)}v-${SIDE}${turn(1, -1)}z`;

export function squareAt(index: number): { x: number; y: number } {
  return {
    x: (index % COLUMNS) * PITCH,
    y: Math.floor(index / COLUMNS) * PITCH,
  };
}

/** Many squares as one path, so that a grid is six nodes and not a hundred. */
export function squaresPath(indexes: number[]): string {
  return indexes
    .map(squareAt)
    .map(({ x, y }) => `M${x} ${y}${OUTLINE}`)
    .join('');
}
