import { CANVAS_COLOR, type StrokeStyle } from "./brush"

export interface CanvasSize {
  width: number
  height: number
}

export interface Stroke extends StrokeStyle {
  /** SVG path data, in the units of the drawing's `size`. */
  path: string
}

export interface Drawing {
  /** Set by the first stroke. After a rotation the canvas is scaled, so that nothing is cropped. */
  size: CanvasSize | null
  strokes: Stroke[]
  undoneStrokes: Stroke[]
}

export const EMPTY_DRAWING: Drawing = { size: null, strokes: [], undoneStrokes: [] }

export function addStroke(drawing: Drawing, stroke: Stroke, canvasSize: CanvasSize): Drawing {
  const erasesNothing = stroke.color === CANVAS_COLOR && drawing.strokes.length === 0
  if (erasesNothing) return drawing
  return {
    size: drawing.size ?? canvasSize,
    strokes: [...drawing.strokes, stroke],
    undoneStrokes: [],
  }
}

export function undoStroke({ size, strokes, undoneStrokes }: Drawing): Drawing {
  return {
    size,
    strokes: strokes.slice(0, -1),
    undoneStrokes: [...undoneStrokes, ...strokes.slice(-1)],
  }
}

export function redoStroke({ size, strokes, undoneStrokes }: Drawing): Drawing {
  return {
    size,
    strokes: [...strokes, ...undoneStrokes.slice(-1)],
    undoneStrokes: undoneStrokes.slice(0, -1),
  }
}

/** Returns the largest scale at which `size` fits in `bounds`. */
export function calculateFitScale(size: CanvasSize, bounds: CanvasSize): number {
  return Math.min(bounds.width / size.width, bounds.height / size.height)
}
