import { render, screen } from "@testing-library/react-native"
import Plus from "lucide-react-native/icons/plus"
import type { Insets } from "react-native"
import type { TestInstance } from "test-renderer"
import { expect, it, vi } from "vitest"

import { Banner } from "./Banner"
import { BottomBarItem } from "./BottomBar"
import { Button } from "./Button"
import { Chip } from "./Chip"
import { IconButton } from "./IconButton"
import { ListRow } from "./ListRow"
import { SegmentedControl } from "./SegmentedControl"

const MIN_TARGET_SIZE = 44
const SPACING_UNIT = 4
const SIZE_CLASS_PATTERNS = { width: /(?:min-w|size)-([\d.]+)/, height: /(?:min-h|size)-([\d.]+)/ }

/** Returns the smallest size that the control's classes allow, with its hit slop. */
function measureTarget({ props }: TestInstance, axis: "width" | "height") {
  const unitCount = Number(SIZE_CLASS_PATTERNS[axis].exec(String(props.className))?.[1] ?? 0)
  const hitSlop = (props.hitSlop ?? 0) as Insets | number
  const sides = axis === "width" ? (["left", "right"] as const) : (["top", "bottom"] as const)
  return sides.reduce(
    (size, side) => size + (typeof hitSlop === "number" ? hitSlop : (hitSlop[side] ?? 0)),
    unitCount * SPACING_UNIT,
  )
}

const props = { label: "A", onPress: vi.fn() }
const NARROW_CONTROLS = {
  "a banner's action": <Banner icon={Plus} message="Notice" action={props} />,
  "a chip": <Chip {...props} />,
  "a compact button": <Button {...props} isCompact variant="secondary" />,
  "an icon button": <IconButton {...props} icon={Plus} />,
  "a segment": (
    <SegmentedControl
      label="View"
      segments={[{ value: 1, label: "A" }]}
      value={1}
      onChange={vi.fn()}
    />
  ),
}
const STRETCHED_CONTROLS = {
  "a bottom bar item": <BottomBarItem {...props} icon={Plus} />,
  "a list row": <ListRow title="A" onPress={vi.fn()} />,
}

it.each(Object.entries({ ...NARROW_CONTROLS, ...STRETCHED_CONTROLS }))(
  "makes %s at least 44 points high",
  async (_name, control) => {
    await render(control)

    const target = screen.getByRole(/^(button|radio)$/)
    expect(measureTarget(target, "height")).toBeGreaterThanOrEqual(MIN_TARGET_SIZE)
  },
)

it.each(Object.entries(NARROW_CONTROLS))(
  "makes %s at least 44 points wide",
  async (_name, control) => {
    await render(control)

    const target = screen.getByRole(/^(button|radio)$/)
    expect(measureTarget(target, "width")).toBeGreaterThanOrEqual(MIN_TARGET_SIZE)
  },
)
