// Builds SVG path data from touch points. The functions are worklets and run on the UI thread.

/** Shorter movements are jitter, and would let a tap count as a stroke. */
const MIN_POINT_DISTANCE = 2;

interface Point {
  x: number;
  y: number;
}

interface PathDrawing {
  path: string;
  lastPoint: Point;
  /** Whether the current stroke has left its first point. */
  hasMoved: boolean;
}

export const EMPTY_DRAWING: PathDrawing = { path: '', lastPoint: { x: 0, y: 0 }, hasMoved: false };

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function startStroke({ path }: PathDrawing, point: Point): PathDrawing {
  'worklet';
  return { path: `${path}M${formatPoint(point)}`, lastPoint: point, hasMoved: false };
}

/** Curves through the midpoints between touch points, which rounds off their corners. */
export function extendStroke(drawing: PathDrawing, point: Point): PathDrawing {
  'worklet';
  const { path, lastPoint } = drawing;
  if (Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) < MIN_POINT_DISTANCE) return drawing;
  const midpoint = { x: (lastPoint.x + point.x) / 2, y: (lastPoint.y + point.y) / 2 };
  const curve = `Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`;
  return { path: path + curve, lastPoint: point, hasMoved: true };
}

/** A tap becomes a closed, zero-length subpath, which a round line cap renders as a dot. */
export function endStroke(drawing: PathDrawing): PathDrawing {
  'worklet';
  const ending = drawing.hasMoved ? `L${formatPoint(drawing.lastPoint)}` : 'Z';
  return { ...drawing, path: drawing.path + ending };
}
