import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import type { IsoDate } from "@/lib/dates/isoDate"
import { addPeriods, type PeriodUnit } from "@/lib/dates/period"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { capitalizeFirstLetter } from "@/lib/text/capitalization"

import { PeriodPicker } from "./PeriodPicker"
import { Stepper } from "./Stepper"
import { usePeriodLabel } from "./usePeriodLabel"

/** A longer title abbreviates its month, so that it fits beside the unit control. */
const MAX_TITLE_LENGTH = 10
/** A narrower screen abbreviates every month. */
const MIN_FULL_TITLE_SCREEN_WIDTH = 390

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
  const { width } = useSafeAreaFrame()
  const hasRoom = width >= MIN_FULL_TITLE_SCREEN_WIDTH && label.length <= MAX_TITLE_LENGTH
  const isAbbreviated = unitControl !== undefined && unit !== "year" && !hasRoom
  const translateUnit = (group: "previous" | "next" | "units", value: PeriodUnit): string =>
    t(`calendar.periods.${group}.${value}`)

  return (
    <View className="flex-row flex-wrap items-center gap-y-1">
      {/* The stepper takes the spare width; the unit control grows only on a line of its own. */}
      <View className={unitControl ? "-ml-2 grow-[100] basis-48" : "flex-1"}>
        <Stepper
          title={capitalizeFirstLetter(isAbbreviated ? formatDate(date, "monthYearShort") : label)}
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
