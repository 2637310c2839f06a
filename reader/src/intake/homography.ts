export interface Point {
  x: number;
  y: number;
}

/** Clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/** Maps (u, v) of the unit square to ((a u + b v + c) / w, (d u + e v + f) / w), where w = g u + h v + 1. */
export type Homography = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

export function homographyOnto([p0, p1, p2, p3]: Quad): Homography {
  const [dx1, dx2, sx] = [p1.x - p2.x, p3.x - p2.x, p0.x - p1.x + p2.x - p3.x];
  const [dy1, dy2, sy] = [p1.y - p2.y, p3.y - p2.y, p0.y - p1.y + p2.y - p3.y];
  const determinant = dx1 * dy2 - dx2 * dy1;
  const g = (sx * dy2 - dx2 * sy) / determinant;
  const h = (dx1 * sy - sx * dy1) / determinant;
  return {
    a: p1.x - p0.x + g * p1.x,
    b: p3.x - p0.x + h * p3.x,
    c: p0.x,
    d: p1.y - p0.y + g * p1.y,
    e: p3.y - p0.y + h * p3.y,
    f: p0.y,
    g,
    h,
  };
}

export function project({ a, b, c, d, e, f, g, h }: Homography, u: number, v: number): Point {
  const w = g * u + h * v + 1;
  return { x: (a * u + b * v + c) / w, y: (d * u + e * v + f) / w };
}

/** The width and height of the rectangle that a quad shows. */
export function sizeOf([p0, p1, p2, p3]: Quad): { width: number; height: number } {
  const distance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);
  return { width: (distance(p0, p1) + distance(p3, p2)) / 2, height: (distance(p0, p3) + distance(p1, p2)) / 2 };
}

export function scaledQuad(quad: Quad, scaleX: number, scaleY: number): Quad {
  return quad.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY })) as Quad;
}
