import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import type { IsoDate } from "@/lib/dates/isoDate"
import { addPeriods, type PeriodUnit } from "@/lib/dates/period"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { PeriodPicker } from "./PeriodPicker"
import { Stepper } from "./Stepper"
import { usePeriodLabel } from "./usePeriodLabel"

/** A longer title abbreviates its month, so that it fits beside the unit control. */
const MAX_TITLE_LENGTH = 11

interface PeriodNavigatorProps<Unit> {
  date: IsoDate
  unit: Unit
  unitControl?: { units: readonly Unit[]; onChange: (unit: Unit) => void }
  /** Defaults to moving `date` by `offset` periods. */
  onStep?: (offset: number) => void
  onChangeDate: (date: IsoDate) => void
}

export function PeriodNavigator<Unit extends PeriodUnit>({
  date,
  unit,
  unitControl,
  onStep,
  onChangeDate,
}: PeriodNavigatorProps<Unit>) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const [pickerSheet, openPickerSheet] = useSheet()
  const label = usePeriodLabel(unit)(date)
  const isAbbreviated = unitControl !== undefined && label.length > MAX_TITLE_LENGTH
  const translateUnit = (group: "previous" | "next" | "units", value: PeriodUnit): string =>
    t(`calendar.periods.${group}.${value}`)

  return (
    <View className="flex-row flex-wrap items-center gap-1">
      {/* The stepper takes the spare width; the unit control grows only on a line of its own. */}
      <View className="grow-[100] basis-50">
        <Stepper
          title={isAbbreviated ? formatDate(date, "monthYearShort") : label}
          previousLabel={translateUnit("previous", unit)}
          nextLabel={translateUnit("next", unit)}
          titleAction={{
            hint: t(
              unit === "year" ? "calendar.periods.chooseYear" : "calendar.periods.chooseMonth",
            ),
            onPress: openPickerSheet,
          }}
          onStep={onStep ?? (offset => onChangeDate(addPeriods(date, unit, offset)))}
        />
      </View>
      {unitControl && (
        <SegmentedControl
          label={t("calendar.periods.unit")}
          segments={unitControl.units.map(value => ({
            value,
            label: translateUnit("units", value),
          }))}
          value={unit}
          onChange={unitControl.onChange}
          className="grow"
        />
      )}
      <Sheet {...pickerSheet}>
        <PeriodPicker
          unit={unit === "year" ? "year" : "month"}
          selectedDate={date}
          onSelect={pickedDate => {
            pickerSheet.onClose()
            onChangeDate(pickedDate)
          }}
        />
      </Sheet>
    </View>
  )
}
