import { useAtomValue, useSetAtom } from "jotai"
import Banknote from "lucide-react-native/icons/banknote"
import Calendar from "lucide-react-native/icons/calendar"
import Search from "lucide-react-native/icons/search"
import TagIcon from "lucide-react-native/icons/tag"
import X from "lucide-react-native/icons/x"
import { useTranslation } from "react-i18next"

import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Chip } from "@/components/ui/Chip"
import { ChipRow } from "@/components/ui/ChipRow"
import type { IconComponent } from "@/components/ui/Icon"
import { memoFilterAtom, updateMemoFilterAtom } from "@/lib/filter/filterState"
import {
  isDateRangeBounded,
  isFilterActive,
  toggleValue,
  UNBOUNDED_DATE_RANGE,
  type MemoFilter,
} from "@/lib/filter/memoFilter"
import { useTagTree } from "@/lib/tags/tagQueries"
import { findTagNodes, formatTagPath } from "@/lib/tags/tagTree"

import { useDateRangeLabel } from "./useDateRangeLabel"

interface FilterPillProps {
  icon: IconComponent
  label: string
  /** The change that takes this pill's condition out of the filter. */
  removal: Partial<MemoFilter>
}

function FilterPill({ icon, label, removal }: FilterPillProps) {
  const { t } = useTranslation()
  const updateFilter = useSetAtom(updateMemoFilterAtom)
  return (
    <Chip
      isSelected
      icon={icon}
      trailingIcon={X}
      label={label}
      aria-label={t("filter.removePill", { label })}
      onPress={() => updateFilter(removal)}
      className="max-w-72"
    />
  )
}

/** One removable pill for each condition other than the search text. */
export function ConditionPills() {
  const { t } = useTranslation()
  const { tagIds, templates, dateRange, hasAmount } = useAtomValue(memoFilterAtom)
  const tags = findTagNodes(useTagTree().data, tagIds)
  const dateRangeLabel = useDateRangeLabel(dateRange)

  return (
    <>
      {tags.map(tag => (
        <FilterPill
          key={tag.id}
          icon={TagIcon}
          label={formatTagPath(tag, 2)}
          removal={{ tagIds: toggleValue(tagIds, tag.id) }}
        />
      ))}
      {isDateRangeBounded(dateRange) && (
        <FilterPill
          icon={Calendar}
          label={dateRangeLabel}
          removal={{ dateRange: UNBOUNDED_DATE_RANGE }}
        />
      )}
      {templates.map(template => (
        <FilterPill
          key={template}
          icon={TEMPLATE_APPEARANCES[template].icon}
          label={t(`memos.templates.${template}.name`)}
          removal={{ templates: toggleValue(templates, template) }}
        />
      ))}
      {hasAmount && (
        <FilterPill icon={Banknote} label={t("filter.hasAmount")} removal={{ hasAmount: false }} />
      )}
    </>
  )
}

/** Shows the shared filter on a screen that it applies to. Renders nothing while it is empty. */
export function FilterPills() {
  const filter = useAtomValue(memoFilterAtom)
  if (!isFilterActive(filter)) return null
  const query = filter.query.trim()
  return (
    <ChipRow>
      {query !== "" && <FilterPill icon={Search} label={query} removal={{ query: "" }} />}
      <ConditionPills />
    </ChipRow>
  )
}
