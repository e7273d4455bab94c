import { createContext } from "react"

interface SheetControls {
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetControls | null>(null)
