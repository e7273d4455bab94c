import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { PANE_OVERLAP } from "./usePaneLayout"

interface PanesProps {
  /** With null, `endPane` takes the whole width and keeps its state. */
  startPane: ReactElement | null
  endPane: ReactNode
}

export function Panes({ startPane, endPane }: PanesProps) {
  return (
    <View className="flex-1 flex-row">
      {startPane && (
        <View className="flex-1" style={{ marginEnd: -PANE_OVERLAP }}>
          {startPane}
        </View>
      )}
      <View className="flex-1">{endPane}</View>
    </View>
  )
}
