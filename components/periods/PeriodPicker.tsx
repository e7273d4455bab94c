import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { SheetBody } from "@/components/ui/SheetBody"
import type { IsoDate } from "@/lib/dates/isoDate"
import { addPeriods, getMonthPeriod, isInPeriod, listMonthStartDates } from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { PeriodGrid } from "./PeriodGrid"
import { Stepper } from "./Stepper"

/** A page of years reaches further back than ahead, as memos do. */
const YEAR_OFFSETS = [-10, -9, -8, -7, -6, -5, -4, -3, -2, -1, 0, 1]

interface PeriodPickerProps {
  unit: "month" | "year"
  selectedDate: IsoDate
  onSelect: (date: IsoDate) => void
}

/** The body of the sheet that jumps to any month or year. */
export function PeriodPicker({ unit, selectedDate, onSelect }: PeriodPickerProps) {
  const { t } = useTranslation()
  const { formatDateHeading } = useFormatter()
  const today = useCurrentDate()
  const [gridUnit, setGridUnit] = useState(unit)
  const [pageDate, setPageDate] = useState(selectedDate)
  const yearDates = YEAR_OFFSETS.map(offset => addPeriods(pageDate, "year", offset))
  const yearLabels = yearDates.map(date => formatDateHeading(date, "year"))

  function showMonths(date: IsoDate): void {
    setPageDate(date)
    setGridUnit("month")
  }

  function selectMonth(date: IsoDate): void {
    onSelect(isInPeriod(today, getMonthPeriod(date)) ? today : date)
  }

  return (
    <SheetBody
      title={t(
        gridUnit === "year" ? "calendar.periods.chooseYear" : "calendar.periods.chooseMonth",
      )}
      footer={
        <Button
          variant="secondary"
          label={t(unit === "year" ? "filter.presets.thisYear" : "filter.presets.thisMonth")}
          onPress={() => onSelect(today)}
        />
      }
    >
      {gridUnit === "year" ? (
        <>
          <Stepper
            title={t("filter.dateRange", { start: yearLabels[0], end: yearLabels.at(-1) })}
            previousLabel={t("calendar.periods.earlierYears")}
            nextLabel={t("calendar.periods.laterYears")}
            onStep={offset => setPageDate(addPeriods(pageDate, "year", offset * yearDates.length))}
          />
          <PeriodGrid
            unit="year"
            dates={yearDates}
            selectedDate={selectedDate}
            onSelect={unit === "year" ? onSelect : showMonths}
          />
        </>
      ) : (
        <>
          <Stepper
            title={formatDateHeading(pageDate, "year")}
            previousLabel={t("calendar.periods.previous.year")}
            nextLabel={t("calendar.periods.next.year")}
            titleAction={{
              hint: t("calendar.periods.chooseYear"),
              onPress: () => setGridUnit("year"),
            }}
            onStep={offset => setPageDate(addPeriods(pageDate, "year", offset))}
          />
          <PeriodGrid
            unit="month"
            dates={listMonthStartDates(pageDate)}
            selectedDate={selectedDate}
            onSelect={selectMonth}
          />
        </>
      )}
    </SheetBody>
  )
}
