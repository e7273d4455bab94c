export interface Point {
  x: number
  y: number
}

/** A stroke that is being drawn. `path` is SVG path data, which is cheap to pass between threads. */
export interface OpenPath {
  path: string
  lastPoint: Point
}

function formatPoint({ x, y }: Point): string {
  "worklet"
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`
}

/** Starts with a segment of length 0, which a round cap draws as the dot of a tap. */
export function startPath(point: Point): OpenPath {
  "worklet"
  return { path: `M${formatPoint(point)}L${formatPoint(point)}`, lastPoint: point }
}

/** Curves through the midpoints of the touch samples, so that the stroke has no corners. */
export function extendPath({ path, lastPoint }: OpenPath, point: Point): OpenPath {
  "worklet"
  const midpoint = { x: (lastPoint.x + point.x) / 2, y: (lastPoint.y + point.y) / 2 }
  return { path: `${path}Q${formatPoint(lastPoint)} ${formatPoint(midpoint)}`, lastPoint: point }
}

export function finishPath({ path, lastPoint }: OpenPath): string {
  "worklet"
  return `${path}L${formatPoint(lastPoint)}`
}
