import type { ReactNode } from "react"

import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { OptionRow } from "@/components/ui/OptionRow"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"

interface OptionSettingRowProps<Value> {
  title: string
  options: { value: Value; label: string; leading?: ReactNode }[]
  value: Value
  onChange: (value: Value) => void
}

/** A row that shows a setting's value and opens a sheet with its options. */
export function OptionSettingRow<Value>({
  title,
  options,
  value,
  onChange,
}: OptionSettingRowProps<Value>) {
  const [sheet, openSheet] = useSheet()
  const selectedOption = options.find(option => option.value === value)
  return (
    <>
      <ListRow hasChevron title={title} value={selectedOption?.label} onPress={openSheet} />
      <Sheet {...sheet}>
        <SheetBody title={title}>
          <ListGroup
            role="radiogroup"
            aria-label={title}
            hasIconRows={selectedOption?.leading !== undefined}
          >
            {options.map(option => (
              <OptionRow
                key={option.label}
                title={option.label}
                leading={option.leading}
                isSelected={option === selectedOption}
                onPress={() => {
                  sheet.onClose()
                  onChange(option.value)
                }}
              />
            ))}
          </ListGroup>
        </SheetBody>
      </Sheet>
    </>
  )
}
