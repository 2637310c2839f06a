/** The rows from `from` up to, but not including, `to`. */
export interface RowRange {
  from: number;
  to: number;
}

export interface Rows {
  count: number;
  heightOf(index: number): number;
}

export interface Viewport {
  /** From the top of the first row. */
  top: number;
  height: number;
}

/** Rows are drawn this many screens above and below the one that shows. The browser paints them all whenever one is added. */
const SCREENS_AHEAD = 0.5;
/** More rows than this in one frame would hold up a slow phone's scrolling. */
const ROWS_PER_FRAME = 1;

function rowsBetween(rows: Rows, top: number, bottom: number): RowRange {
  let from = 0;
  let to = 0;
  for (let y = 0; to < rows.count && y < bottom; ) {
    y += rows.heightOf(to++);
    if (y <= top) from = to;
  }
  return { from, to };
}

/** What to draw in the next frame: all that shows, and a little more of what is near. */
export function nextRange(drawn: RowRange, rows: Rows, { top, height }: Viewport): RowRange {
  const ahead = SCREENS_AHEAD * height;
  const shown = rowsBetween(rows, top, top + height);
  const near = rowsBetween(rows, top - ahead, top + height + ahead);
  const kept = drawn.to < shown.from || drawn.from > shown.to ? shown : drawn;
  return {
    from: Math.min(shown.from, Math.max(near.from, kept.from - ROWS_PER_FRAME)),
    to: Math.max(shown.to, Math.min(near.to, kept.to + ROWS_PER_FRAME)),
  };
}
