import { createContext, useContext } from "react"

export type Surface = "background" | "card" | "field"

/** The color behind a component, from which groups and controls pick one that stands out. */
export const SurfaceContext = createContext<Surface>("background")

export const SURFACE_CLASS_NAMES: Record<Surface, string> = {
  background: "bg-background",
  card: "bg-card",
  field: "bg-field",
}

export function useNestedSurface(): Surface {
  return useContext(SurfaceContext) === "card" ? "field" : "card"
}
