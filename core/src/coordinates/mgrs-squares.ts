import { range } from 'es-toolkit';
import type { GridPosition } from './grid-zones';

export const SQUARE_M = 100_000;

const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const UTM_ROWS = LETTERS.slice(0, 20);

type GridZone = Pick<GridPosition, 'zone' | 'band'>;

/** The letters of a zone's 100 km squares along each axis, and the square that the first letter names. */
function letteringOf({ zone, band }: GridZone) {
  if (zone === null) {
    const west = band === 'A' || band === 'Y';
    return {
      columns: west ? 'JKLPQRSTUXYZ' : 'ABCFGHJKLPQR',
      firstColumn: west ? 8 : 20,
      rows: LETTERS,
      firstRow: band < 'N' ? 8 : 13,
    };
  }
  const start = ((zone + 2) % 3) * 8;
  return {
    columns: LETTERS.slice(start, start + 8),
    firstColumn: 1,
    rows: zone % 2 === 0 ? UTM_ROWS.slice(5) + UTM_ROWS.slice(0, 5) : UTM_ROWS,
    firstRow: 0,
  };
}

export function squareOf(position: GridPosition): string {
  const { columns, firstColumn, rows, firstRow } = letteringOf(position);
  return (
    columns.charAt(Math.floor(position.easting / SQUARE_M) - firstColumn) +
    rows.charAt((Math.floor(position.northing / SQUARE_M) - firstRow) % rows.length)
  );
}

/** The south-west corners of the squares with this name. Row letters repeat every 2,000 km. */
export function cornersOfSquare(gridZone: GridZone, square: string): GridPosition[] {
  const { columns, firstColumn, rows, firstRow } = letteringOf(gridZone);
  const column = columns.indexOf(square.charAt(0));
  const row = rows.indexOf(square.charAt(1));
  if (column < 0 || row < 0) return [];
  return range(firstRow + row, 101, rows.length).map((squaresNorth) => ({
    ...gridZone,
    easting: (firstColumn + column) * SQUARE_M,
    northing: squaresNorth * SQUARE_M,
  }));
}
