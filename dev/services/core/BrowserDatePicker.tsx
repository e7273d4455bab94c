import { lightFormat } from "date-fns/lightFormat"
import { parse } from "date-fns/parse"

import type { InlineDatePickerProps } from "@/lib/services/datePicker"

const INPUTS_BY_MODE = {
  date: { type: "date", pattern: "yyyy-MM-dd" },
  time: { type: "time", pattern: "HH:mm" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm" },
}

export function BrowserDatePicker({
  mode,
  value,
  accessibilityLabel,
  colorScheme,
  onChange,
}: InlineDatePickerProps) {
  const { type, pattern } = INPUTS_BY_MODE[mode]
  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      defaultValue={lightFormat(value, pattern)}
      onChange={event => {
        const date = parse(event.target.value, pattern, value)
        if (!Number.isNaN(date.getTime())) onChange(date)
      }}
      className="w-full rounded-control bg-field p-4 font-sans text-foreground"
      // The input cannot wrap, so scaled text would be clipped.
      style={{ colorScheme, fontSize: 20 }}
    />
  )
}
