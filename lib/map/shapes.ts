import type { Vertex } from "./polyline"
import type { Rectangle } from "./projection"

const X_AXIS = 0
const Y_AXIS = 1

/** A line, or a ring whose last vertex repeats its first. */
export interface Shape {
  vertices: Vertex[]
  box: Rectangle
}

export function createShape(vertices: Vertex[]): Shape {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const vertex of vertices) {
    box.left = Math.min(box.left, vertex[X_AXIS])
    box.right = Math.max(box.right, vertex[X_AXIS])
    box.top = Math.min(box.top, vertex[Y_AXIS])
    box.bottom = Math.max(box.bottom, vertex[Y_AXIS])
  }
  return { vertices, box }
}

/** Drops each vertex within `tolerance` of the one kept before it, except the last. */
export function simplifyVertices(vertices: Vertex[], tolerance: number): Vertex[] {
  let previous: Vertex = [Infinity, Infinity]
  return vertices.filter((vertex, index) => {
    const deltaX = vertex[X_AXIS] - previous[X_AXIS]
    const deltaY = vertex[Y_AXIS] - previous[Y_AXIS]
    const isDistinct = deltaX * deltaX + deltaY * deltaY >= tolerance * tolerance
    if (isDistinct) previous = vertex
    return isDistinct || index === vertices.length - 1
  })
}

/** Keeps what lies past `limit` on `axis`, in the direction of `sign`. */
function clipToHalfPlane(vertices: Vertex[], axis: 0 | 1, limit: number, sign: 1 | -1): Vertex[] {
  const clipped: Vertex[] = []
  let previous: Vertex | undefined
  let wasInside = false
  for (const vertex of vertices) {
    const isInside = (vertex[axis] - limit) * sign >= 0
    if (previous && isInside !== wasInside) {
      const fraction = (limit - previous[axis]) / (vertex[axis] - previous[axis])
      clipped.push([
        previous[X_AXIS] + (vertex[X_AXIS] - previous[X_AXIS]) * fraction,
        previous[Y_AXIS] + (vertex[Y_AXIS] - previous[Y_AXIS]) * fraction,
      ])
    }
    if (isInside) clipped.push(vertex)
    previous = vertex
    wasInside = isInside
  }
  const isRing = vertices[0]?.every((value, index) => value === previous?.[index])
  if (isRing && clipped[0]) clipped.push(clipped[0])
  return clipped
}

/** Sutherland–Hodgman clipping. A line that leaves and returns runs along the rectangle's edge. */
export function clipShape({ vertices, box }: Shape, clip: Rectangle): Vertex[] {
  let clipped = vertices
  if (box.left < clip.left) clipped = clipToHalfPlane(clipped, X_AXIS, clip.left, 1)
  if (box.right > clip.right) clipped = clipToHalfPlane(clipped, X_AXIS, clip.right, -1)
  if (box.top < clip.top) clipped = clipToHalfPlane(clipped, Y_AXIS, clip.top, 1)
  if (box.bottom > clip.bottom) clipped = clipToHalfPlane(clipped, Y_AXIS, clip.bottom, -1)
  return clipped
}
