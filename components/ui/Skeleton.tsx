import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewProps } from "react-native"

import { mergeClassNames } from "./classNames"
import { ListGroup } from "./ListGroup"

/** A load that finishes sooner shows no skeleton, so that it does not flash. */
const APPEARANCE_DELAY_MS = 250
const ROW_INDEXES = [0, 1, 2, 3]
const LINE_WIDTHS = ["100%", "92%", "97%", "88%", "55%"] as const

export type SkeletonShape = "list" | "text"

function Placeholder({ className, ...props }: ViewProps) {
  return (
    <View
      {...props}
      className={mergeClassNames("rounded-full bg-muted dark:bg-thumb", className)}
    />
  )
}

function ListShape() {
  return (
    <ListGroup hasIconRows>
      {ROW_INDEXES.map(index => (
        <View key={index} className="flex-row gap-3 p-3.5">
          <Placeholder className="size-9 rounded-control" />
          <View className="flex-1 gap-2.5 py-1">
            <Placeholder className="h-3.5 w-1/2" />
            <Placeholder className="h-2.5" />
            <Placeholder className="h-2.5 w-3/4" />
          </View>
        </View>
      ))}
    </ListGroup>
  )
}

function TextShape() {
  return (
    <View className="gap-3.5 px-1">
      <Placeholder className="mb-3 h-6 w-3/5 rounded-badge" />
      {LINE_WIDTHS.map(width => (
        <Placeholder key={width} className="h-3" style={{ width }} />
      ))}
    </View>
  )
}

export function Skeleton({ shape = "list" }: { shape?: SkeletonShape }) {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isVisible) return null
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} className="p-4">
      {shape === "list" ? <ListShape /> : <TextShape />}
    </View>
  )
}
