import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { mergeClassNames } from "@/components/ui/classNames"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { IsoDate } from "@/lib/dates/isoDate"
import {
  addPeriods,
  getMonthPeriod,
  getYearPeriod,
  isInPeriod,
  listMonthStartDates,
} from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { Stepper } from "./Stepper"

/** A page of years reaches further back than ahead, as memos do. */
const YEAR_OFFSETS = [-10, -9, -8, -7, -6, -5, -4, -3, -2, -1, 0, 1]

type PickerUnit = "month" | "year"

interface PeriodPickerProps {
  unit: PickerUnit
  selectedDate: IsoDate
  onSelect: (date: IsoDate) => void
}

function PeriodGrid({
  unit,
  dates,
  selectedDate,
  onSelect,
}: PeriodPickerProps & { dates: IsoDate[] }) {
  const { t } = useTranslation()
  const { formatDateHeading } = useFormatter()
  const getPeriod = unit === "year" ? getYearPeriod : getMonthPeriod
  return (
    <View
      role="radiogroup"
      aria-label={t(`calendar.periods.units.${unit}`)}
      className="-m-1 flex-row flex-wrap"
    >
      {dates.map(date => {
        const isSelected = isInPeriod(selectedDate, getPeriod(date))
        return (
          <View key={date} className="w-[33.3%] p-1">
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(date)}
              className={mergeClassNames(
                "min-h-12 items-center justify-center rounded-control px-1",
                isSelected ? "bg-foreground" : "bg-field",
              )}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? "card" : "foreground"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDateHeading(date, unit)}
              </Text>
            </Touchable>
          </View>
        )
      })}
    </View>
  )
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
