import { createRequire } from "node:module"

const SCREEN_WIDTH = 390
const SCREEN_HEIGHT = 844
const LIST_CELL_HEIGHT = 60

interface HostView {
  props: { index?: number }
  measureLayout: (ancestor: unknown, onMeasured: (...layout: number[]) => void) => void
}

const hostViewModule = createRequire(import.meta.url)(
  "react-native/Libraries/Components/View/ViewNativeComponent",
) as { default: { prototype: HostView } }

// Nothing computes layout under Vitest, and FlashList needs sizes to position its cells.
hostViewModule.default.prototype.measureLayout = function measureLayout(_ancestor, onMeasured) {
  const isListCell = this.props.index !== undefined
  onMeasured(0, 0, SCREEN_WIDTH, isListCell ? LIST_CELL_HEIGHT : SCREEN_HEIGHT)
}
