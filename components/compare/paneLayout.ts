const MIN_TABLET_WIDTH = 600
const SCREEN_HEADER_HEIGHT = 56
/** A pane's header and four lines of text. */
const MIN_PANE_HEIGHT = 180

interface WindowMetrics {
  width: number
  height: number
  topInset: number
  keyboardHeight: number
}

interface PaneLayout {
  isSideBySide: boolean
  /** True while the keyboard leaves the panes too little height beside the screen header. */
  isHeaderHidden: boolean
}

export function calculatePaneLayout(metrics: WindowMetrics): PaneLayout {
  const { width, height, topInset, keyboardHeight } = metrics
  const isSideBySide = width > height || width >= MIN_TABLET_WIDTH
  const availableHeight = height - topInset - SCREEN_HEADER_HEIGHT - keyboardHeight
  const paneHeight = isSideBySide ? availableHeight : availableHeight / 2
  return { isSideBySide, isHeaderHidden: keyboardHeight > 0 && paneHeight < MIN_PANE_HEIGHT }
}
