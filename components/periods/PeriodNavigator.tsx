import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import type { IsoDate } from "@/lib/dates/isoDate"
import { addPeriods, type PeriodUnit } from "@/lib/dates/period"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { capitalizeFirstLetter } from "@/lib/text/capitalization"

import { PeriodPicker } from "./PeriodPicker"
import { Stepper } from "./Stepper"
import { UnitControl, type UnitOptions } from "./UnitControl"
import { usePeriodLabel } from "./usePeriodLabel"

// These widths are for 100% text size.
const MIN_SEGMENTED_PANE_WIDTH = 375
/** The margins, the arrows and the unit control. */
const WIDTH_BESIDE_TITLE = 290
const TITLE_CHARACTER_WIDTH = 9

interface PeriodNavigatorProps<Unit> {
  date: IsoDate
  unit: Unit
  unitControl?: UnitOptions<Unit>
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
  const scaledWidth = usePaneLayout().paneWidth / useWindowDimensions().fontScale
  const isRow = !useIsLargeText() && unitControl !== undefined
  const isLabelTooWide = WIDTH_BESIDE_TITLE + label.length * TITLE_CHARACTER_WIDTH > scaledWidth
  const isAbbreviated = unitControl !== undefined && unit !== "year" && isLabelTooWide
  const getStepLabel = (direction: "previous" | "next", stepUnit: PeriodUnit): string =>
    t(`calendar.periods.${direction}.${stepUnit}`)

  return (
    <View className={isRow ? "flex-row items-center justify-between" : "gap-1"}>
      <View className={isRow ? "-ml-2 max-w-66 flex-1" : undefined}>
        <Stepper
          title={capitalizeFirstLetter(isAbbreviated ? formatDate(date, "monthYearShort") : label)}
          previousLabel={getStepLabel("previous", unit)}
          nextLabel={getStepLabel("next", unit)}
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
        <UnitControl
          {...unitControl}
          unit={unit}
          isCompact={isRow && scaledWidth < MIN_SEGMENTED_PANE_WIDTH}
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
