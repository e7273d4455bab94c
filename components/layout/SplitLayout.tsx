import type { ReactElement, ReactNode } from "react"
import { ScrollView } from "react-native"

import { Panes } from "./Panes"
import { usePaneLayout } from "./usePaneLayout"

interface SplitLayoutProps {
  overview: ReactElement
  /** Receives `overview` to show above the list, or null when it has a pane of its own. */
  renderList: (inlineOverview: ReactElement | null) => ReactNode
}

/** Shows an overview beside its list on tablets and in landscape, and above it otherwise. */
export function SplitLayout({ overview, renderList }: SplitLayoutProps) {
  const { isSplit } = usePaneLayout()
  if (!isSplit) return <Panes startPane={null} endPane={renderList(overview)} />
  return (
    <Panes
      startPane={
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerClassName="pb-2"
        >
          {overview}
        </ScrollView>
      }
      endPane={renderList(null)}
    />
  )
}
