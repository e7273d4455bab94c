import { useAtomValue, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Chip } from "@/components/ui/Chip"
import { usePickDate } from "@/components/ui/DatePickerHost"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { Sheet, type SheetState } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import { toIsoDate, toLocalDate } from "@/lib/dates/isoDate"
import { useCurrentDate } from "@/lib/dates/todayContext"
import {
  DATE_RANGE_PRESETS,
  findDateRangePreset,
  getPresetDateRange,
  setDateRangeBound,
} from "@/lib/filter/dateRanges"
import { memoFilterAtom, updateMemoFilterAtom } from "@/lib/filter/filterState"
import type { DateRange } from "@/lib/filter/memoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"

const BOUNDS = ["startDate", "endDate"] as const

export function DateRangeSheet(sheet: SheetState) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = useCurrentDate()
  const pickDate = usePickDate()
  const { dateRange } = useAtomValue(memoFilterAtom)
  const updateFilter = useSetAtom(updateMemoFilterAtom)
  const selectedPreset = findDateRangePreset(dateRange, today)

  async function pickBound(bound: keyof DateRange): Promise<void> {
    const date = await pickDate({
      title: t(`filter.${bound}`),
      mode: "date",
      value: toLocalDate(dateRange[bound] ?? today),
    })
    if (date) updateFilter({ dateRange: setDateRangeBound(dateRange, bound, toIsoDate(date)) })
  }

  return (
    <Sheet {...sheet}>
      <SheetBody
        title={t("filter.dates")}
        footer={<Button label={t("common.done")} onPress={sheet.onClose} />}
      >
        <View
          role="radiogroup"
          aria-label={t("filter.dates")}
          className="flex-row flex-wrap gap-2 pb-1"
        >
          {DATE_RANGE_PRESETS.map(preset => (
            <Chip
              key={preset}
              role="radio"
              label={t(`filter.presets.${preset}`)}
              isSelected={preset === selectedPreset}
              onPress={() => updateFilter({ dateRange: getPresetDateRange(preset, today) })}
            />
          ))}
        </View>
        <ListGroup>
          {BOUNDS.map(bound => {
            const date = dateRange[bound]
            return (
              <ListRow
                key={bound}
                hasChevron
                title={t(`filter.${bound}`)}
                value={date ? formatDate(date, "long") : t("filter.anyDate")}
                onPress={() => void pickBound(bound)}
              />
            )
          })}
        </ListGroup>
      </SheetBody>
    </Sheet>
  )
}
