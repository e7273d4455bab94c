// The Encoded Polyline format: each delta is zigzag-encoded, in 5-bit groups of one character.
const CHARACTER_OFFSET = 63
const GROUP_BITS = 5
const GROUP_MASK = 0b11111
const CONTINUATION_BIT = 0b100000

/** Steps per world unit. One step is about 1.2 km at the equator. */
export const POLYLINE_PRECISION = 2 ** 15

export type Vertex = [x: number, y: number]

function encodeDelta(delta: number): string {
  let text = ""
  let bits = delta < 0 ? ~(delta << 1) : delta << 1
  for (; bits > GROUP_MASK; bits >>= GROUP_BITS) {
    text += String.fromCharCode(((bits & GROUP_MASK) | CONTINUATION_BIT) + CHARACTER_OFFSET)
  }
  return text + String.fromCharCode(bits + CHARACTER_OFFSET)
}

function decodeDeltas(text: string): number[] {
  const deltas: number[] = []
  let bits = 0
  let shift = 0
  for (let index = 0; index < text.length; index++) {
    const group = text.charCodeAt(index) - CHARACTER_OFFSET
    bits |= (group & GROUP_MASK) << shift
    shift += GROUP_BITS
    if (group & CONTINUATION_BIT) continue
    deltas.push(bits & 1 ? ~(bits >> 1) : bits >> 1)
    bits = 0
    shift = 0
  }
  return deltas
}

/** `vertices` are in world units. */
export function encodePolyline(vertices: Vertex[]): string {
  const steps = vertices.flat().map(value => Math.round(value * POLYLINE_PRECISION))
  return steps.map((step, index) => encodeDelta(step - (steps[index - 2] ?? 0))).join("")
}

export function decodePolyline(text: string): Vertex[] {
  const deltas = decodeDeltas(text)
  const vertices: Vertex[] = []
  let x = 0
  let y = 0
  for (let index = 0; index < deltas.length; index += 2) {
    x += deltas[index] ?? 0
    y += deltas[index + 1] ?? 0
    vertices.push([x / POLYLINE_PRECISION, y / POLYLINE_PRECISION])
  }
  return vertices
}
