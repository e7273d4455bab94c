import { useIsNarrowWindow } from "@/components/ui/useIsNarrowWindow"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"

export type ToolbarPlacement = "floating" | "docked" | "header"

const CLEARANCES: Record<ToolbarPlacement, number> = { floating: 84, docked: 72, header: 16 }

/** A narrow window has no width for margins, and a short one no height for a second bar. */
export function useToolbarPlacement(): ToolbarPlacement {
  const isShortWindow = useIsShortWindow()
  const isNarrowWindow = useIsNarrowWindow()
  if (isShortWindow) return "header"
  return isNarrowWindow ? "docked" : "floating"
}

/** Returns the height that scroll content keeps free above the keyboard or the bottom inset. */
export function useToolbarClearance(): number {
  return CLEARANCES[useToolbarPlacement()]
}
