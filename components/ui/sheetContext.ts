import { createContext } from "react"

interface SheetContextValue {
  /** Taller content scrolls. */
  maxBodyHeight: number
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetContextValue | null>(null)
