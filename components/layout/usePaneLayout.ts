import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context"

const MIN_SPLIT_WIDTH = 660
/** Two panes share the screen margin between them. */
export const PANE_OVERLAP = 16

interface PaneLayout {
  /** True on tablets and in landscape, where `SplitLayout` shows two panes. */
  isSplit: boolean
  /** Includes the pane's margins. */
  paneWidth: number
}

export function usePaneLayout(): PaneLayout {
  const { width } = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const safeWidth = width - insets.left - insets.right
  const isSplit = safeWidth >= MIN_SPLIT_WIDTH
  return { isSplit, paneWidth: isSplit ? (safeWidth + PANE_OVERLAP) / 2 : safeWidth }
}
