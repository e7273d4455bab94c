import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down"
import { useTranslation } from "react-i18next"

import { Chip } from "@/components/ui/Chip"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import type { PeriodUnit } from "@/lib/dates/period"

export interface UnitOptions<Unit> {
  units: readonly [Unit, Unit]
  onChange: (unit: Unit) => void
}

interface UnitControlProps<Unit> extends UnitOptions<Unit> {
  unit: Unit
  /** Shows one button that toggles between the units, for a row without room for both. */
  isCompact: boolean
}

export function UnitControl<Unit extends PeriodUnit>({
  unit,
  units,
  isCompact,
  onChange,
}: UnitControlProps<Unit>) {
  const { t } = useTranslation()
  const label = t("calendar.periods.unit")
  const getUnitName = (value: PeriodUnit): string => t(`calendar.periods.units.${value}`)

  return isCompact ? (
    <Chip
      label={getUnitName(unit)}
      aria-label={`${label}, ${getUnitName(unit)}`}
      trailingIcon={ChevronsUpDown}
      className="gap-0.5 pr-2"
      onPress={() => onChange(unit === units[0] ? units[1] : units[0])}
    />
  ) : (
    <SegmentedControl
      label={label}
      segments={units.map(value => ({ value, label: getUnitName(value) }))}
      value={unit}
      onChange={onChange}
    />
  )
}
