import { Chip } from "@/components/ui/Chip"
import { usePickDate } from "@/components/ui/DatePickerHost"
import { ListRow } from "@/components/ui/ListRow"
import type { DatePickerOptions } from "@/lib/services/datePicker"

interface DatePickerRowProps extends Pick<DatePickerOptions, "mode" | "value"> {
  title: string
  label: string
  hasError?: boolean
  onPick: (date: Date) => void
}

export function DatePickerRow({ title, label, mode, value, hasError, onPick }: DatePickerRowProps) {
  const pickDate = usePickDate()

  async function openPicker(): Promise<void> {
    const date = await pickDate({ title, mode, value })
    if (date) onPick(date)
  }

  return (
    <ListRow
      title={title}
      trailing={
        <Chip
          label={label}
          aria-label={`${title}, ${label}`}
          hue={hasError ? "red" : undefined}
          className={hasError ? "border border-red-solid" : undefined}
          onPress={() => void openPicker()}
        />
      }
    />
  )
}
