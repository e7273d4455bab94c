import type { ComponentType } from "react"

export interface DatePickerOptions {
  mode: "date" | "time" | "datetime"
  value: Date
  /** Null while the app is in the phone's language, which the picker follows by itself. */
  localeOverride: string | null
  uses24HourClock: boolean
  /** 0 is Sunday. */
  weekStart: number
}

export interface InlineDatePickerProps extends DatePickerOptions {
  accessibilityLabel: string
  colorScheme: "light" | "dark"
  accentColor: string
  onChange: (value: Date) => void
}

/** iOS draws its picker inside the app's sheet; Android opens a dialog of its own. */
export type DatePicker =
  | { presentation: "inline"; View: ComponentType<InlineDatePickerProps> }
  | { presentation: "dialog"; pickDate: (options: DatePickerOptions) => Promise<Date | null> }
