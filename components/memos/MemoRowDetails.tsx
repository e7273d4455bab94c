import Paperclip from "lucide-react-native/icons/paperclip"
import Pin from "lucide-react-native/icons/pin"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/ui/Badge"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { isMemoPinned } from "@/lib/memos/memoGroups"
import type { MemoSummary } from "@/lib/memos/memoSummary"
import { sumByCurrency } from "@/lib/money/amounts"
import { useSettings } from "@/lib/settings/settingsQueries"
import { useTagTree } from "@/lib/tags/tagQueries"
import { findTagNodes } from "@/lib/tags/tagTree"

const MAX_VISIBLE_TAGS = 2

export function MemoRowDetails({ memo, dateLabel }: { memo: MemoSummary; dateLabel?: string }) {
  const { t } = useTranslation()
  const { formatRelativeDate, formatSignedMoney } = useFormatter()
  const { currency } = useSettings()
  const tags = findTagNodes(useTagTree().data, memo.tagIds)
  const hiddenTagCount = tags.length - MAX_VISIBLE_TAGS

  return (
    <View className="flex-row flex-wrap items-start justify-end gap-x-2 gap-y-1">
      <View className="min-h-5.5 max-w-full grow basis-2/5 flex-row flex-wrap content-center items-center gap-x-1.5 gap-y-1">
        {isMemoPinned(memo) && (
          <View role="img" aria-label={t("memos.pinned")}>
            <Icon icon={Pin} size={12} color="secondary" isFilled />
          </View>
        )}
        <Text variant="caption" color="secondary">
          {dateLabel ?? formatRelativeDate(memo.eventDate)}
        </Text>
        {tags.slice(0, MAX_VISIBLE_TAGS).map(tag => (
          <Badge key={tag.id} label={tag.name} hue={tag.hue} />
        ))}
        {hiddenTagCount > 0 && (
          <Text variant="caption" color="secondary">{`+${hiddenTagCount}`}</Text>
        )}
        {memo.attachmentCount > 0 && (
          <View
            role="img"
            aria-label={t("memos.attachmentCount", { count: memo.attachmentCount })}
            className="flex-row items-center gap-0.5"
          >
            <Icon icon={Paperclip} size={13} color="secondary" />
            <Text variant="caption" color="secondary">
              {memo.attachmentCount}
            </Text>
          </View>
        )}
      </View>
      <View className="items-end pt-px">
        {sumByCurrency(memo.netAmounts, currency).map(money => (
          <Text
            key={money.currency}
            variant="label"
            weight="semibold"
            isTabular
            color={money.amountMinor > 0 ? "green-text" : "foreground"}
          >
            {formatSignedMoney(money)}
          </Text>
        ))}
      </View>
    </View>
  )
}
