import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListGroup } from "./ListGroup"

/** A load that finishes sooner shows no skeleton, so that it does not flash. */
const APPEARANCE_DELAY_MS = 250
const ROW_INDEXES = [0, 1, 2, 3]

export function Skeleton() {
  const { t } = useTranslation()
  const [isVisible, setIsVisible] = useState(false)

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])

  if (!isVisible) return null
  return (
    <ListGroup
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      hasIconRows
      className="m-4"
    >
      {ROW_INDEXES.map(index => (
        <View key={index} className="flex-row gap-3 p-3.5">
          <View className="size-9 rounded-control bg-muted" />
          <View className="flex-1 gap-2.5 py-1">
            <View className="h-3.5 w-1/2 rounded-full bg-muted" />
            <View className="h-2.5 rounded-full bg-muted" />
            <View className="h-2.5 w-3/4 rounded-full bg-muted" />
          </View>
        </View>
      ))}
    </ListGroup>
  )
}
