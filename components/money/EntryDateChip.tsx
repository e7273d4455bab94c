import Calendar from "lucide-react-native/icons/calendar"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { usePickDate } from "@/components/ui/DatePickerHost"
import { toIsoDate, toLocalDate, type IsoDate } from "@/lib/dates/isoDate"
import { useFormatter } from "@/lib/i18n/formatterContext"

interface EntryDateChipProps {
  date: IsoDate
  onChange: (date: IsoDate) => void
}

export function EntryDateChip({ date, onChange }: EntryDateChipProps) {
  const { t } = useTranslation()
  const pickDate = usePickDate()
  const label = useFormatter().formatRelativeDate(date)

  async function pickEntryDate(): Promise<void> {
    const pickedDate = await pickDate({
      title: t("money.date"),
      mode: "date",
      value: toLocalDate(date),
    })
    if (pickedDate && toIsoDate(pickedDate) !== date) onChange(toIsoDate(pickedDate))
  }

  return (
    <Chip
      icon={Calendar}
      label={label}
      aria-label={`${t("money.date")}, ${label}`}
      onPress={() => void pickEntryDate()}
      className="min-h-11 rounded-control py-3"
    />
  )
}
