import { useAtomValue, useSetAtom } from "jotai"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Chip } from "@/components/ui/Chip"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useSheet } from "@/components/ui/Sheet"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { TEMPLATES } from "@/lib/database/schema"
import { memoFilterAtom, updateMemoFilterAtom } from "@/lib/filter/filterState"
import { toggleValue } from "@/lib/filter/memoFilter"

import { DateRangeSheet } from "./DateRangeSheet"
import { TagFilterTree } from "./TagFilterTree"
import { useDateRangeLabel } from "./useDateRangeLabel"

/** Edits the shared filter directly, so the visible screen follows each change. */
export function FilterFields() {
  const { t } = useTranslation()
  const filter = useAtomValue(memoFilterAtom)
  const updateFilter = useSetAtom(updateMemoFilterAtom)
  const dateRangeLabel = useDateRangeLabel(filter.dateRange)
  const [dateSheet, openDateSheet] = useSheet()

  return (
    <View className="gap-3">
      <TagFilterTree tagIds={filter.tagIds} onChange={tagIds => updateFilter({ tagIds })} />
      <View className="pb-1">
        <SectionHeader title={t("filter.template")} className="pt-1" />
        <View className="flex-row flex-wrap gap-2">
          {TEMPLATES.map(template => (
            <Chip
              key={template}
              role="checkbox"
              icon={TEMPLATE_APPEARANCES[template].icon}
              label={t(`memos.templates.${template}.name`)}
              isSelected={filter.templates.includes(template)}
              onPress={() => updateFilter({ templates: toggleValue(filter.templates, template) })}
            />
          ))}
        </View>
      </View>
      <ListGroup>
        <ListRow
          hasChevron
          title={t("filter.dates")}
          value={dateRangeLabel}
          onPress={openDateSheet}
        />
        <SwitchRow
          title={t("filter.hasAnAmount")}
          isOn={filter.hasAmount}
          onChange={hasAmount => updateFilter({ hasAmount })}
        />
      </ListGroup>
      <DateRangeSheet {...dateSheet} />
    </View>
  )
}
