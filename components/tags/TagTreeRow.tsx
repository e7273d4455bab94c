import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import TagIcon from "lucide-react-native/icons/tag"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable, type TouchableProps } from "@/components/ui/Touchable"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { formatTagPath, type TagNode } from "@/lib/tags/tagTree"

const INDENT_PER_LEVEL = 22

/** What pressing a tag's row does, and what the row shows after the name. */
export interface TagRowControl extends Pick<TouchableProps, "role" | "aria-checked" | "disabled"> {
  memoCount?: number
  trailing?: ReactNode
  onPress: () => void
}

interface TagTreeRowProps extends TagRowControl {
  node: TagNode
  isExpanded: boolean
  onToggleExpanded: () => void
}

export function TagTreeRow({
  node,
  isExpanded,
  onToggleExpanded,
  memoCount,
  trailing,
  ...touchableProps
}: TagTreeRowProps) {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const { name } = node

  return (
    <View className="flex-row" style={{ paddingStart: node.ancestors.length * INDENT_PER_LEVEL }}>
      {node.children.length > 0 ? (
        <Touchable
          aria-label={t(isExpanded ? "tags.collapse" : "tags.expand", { name })}
          onPress={onToggleExpanded}
          className="w-11 items-center justify-center"
        >
          <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} color="secondary" />
        </Touchable>
      ) : (
        <View className="w-11" />
      )}
      <Touchable
        {...touchableProps}
        aria-label={
          memoCount === undefined ? name : `${name}, ${t("memos.memoCount", { count: memoCount })}`
        }
        accessibilityHint={node.parentId ? formatTagPath(node) : undefined}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 py-1.5 pr-3.5 opacity-100"
      >
        <Icon icon={TagIcon} size={18} color={`${node.hue}-solid`} />
        <Text
          weight={node.parentId ? "normal" : "semibold"}
          numberOfLines={2}
          className="min-w-0 flex-1"
        >
          {name}
        </Text>
        {memoCount !== undefined && (
          <Text variant="label" color="secondary" isTabular>
            {formatNumber(memoCount)}
          </Text>
        )}
        {trailing}
      </Touchable>
    </View>
  )
}
