import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MemoThumbnail } from "@/components/attachments/MemoThumbnail"
import { HighlightedText } from "@/components/search/HighlightedText"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Checkmark } from "@/components/ui/Checkmark"
import { mergeClassNames } from "@/components/ui/classNames"
import { IconTile } from "@/components/ui/IconTile"
import { Touchable } from "@/components/ui/Touchable"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsNarrowWindow } from "@/components/ui/useIsNarrowWindow"
import type { MemoSummary } from "@/lib/memos/memoSummary"
import { getDisplayExcerpt, getDisplayTitle } from "@/lib/memos/memoTitle"
import { parseSearchTerms } from "@/lib/search/normalization"

import { MemoRowDetails } from "./MemoRowDetails"

interface MemoRowProps {
  memo: MemoSummary
  /** The search query whose terms are highlighted. */
  query?: string
  /** Replaces the memo's date, for a list that already shows the day. */
  dateLabel?: string
  /** Makes the row a checkbox. Undefined outside selection mode. */
  isSelected?: boolean
  onPress: () => void
  onLongPress?: () => void
}

export function MemoRow({
  memo,
  query = "",
  dateLabel,
  isSelected,
  onPress,
  onLongPress,
}: MemoRowProps) {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const isNarrowWindow = useIsNarrowWindow()
  const terms = parseSearchTerms(query)
  const title = getDisplayTitle(memo, t)
  const passage = memo.passage?.text === title ? null : memo.passage
  const excerpt = passage?.text ?? getDisplayExcerpt(memo)

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      className={mergeClassNames("flex-row gap-3 px-3.5 py-3", isSelected && "bg-brand-tint")}
    >
      {isSelected === undefined ? (
        <IconTile {...TEMPLATE_APPEARANCES[memo.template]} />
      ) : (
        <View className="size-9 items-center justify-center">
          <Checkmark isRound state={isSelected} />
        </View>
      )}
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-3">
          <View className="flex-1">
            <HighlightedText
              text={title}
              terms={terms}
              weight="semibold"
              numberOfLines={isLargeText || isNarrowWindow ? 2 : 1}
              className="-mt-0.5"
            />
            {excerpt !== "" && (
              <HighlightedText
                prefix={
                  passage && passage.field !== "content"
                    ? t(`filter.passagePrefixes.${passage.field}`)
                    : undefined
                }
                text={excerpt}
                terms={terms}
                variant="label"
                color="secondary"
                numberOfLines={2}
              />
            )}
          </View>
          <MemoThumbnail memo={memo} />
        </View>
        <MemoRowDetails memo={memo} dateLabel={dateLabel} />
      </View>
    </Touchable>
  )
}
