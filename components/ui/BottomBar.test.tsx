import { render, screen } from "@testing-library/react-native"
import { expect, it, vi } from "vitest"

import { BottomBar } from "./BottomBar"

vi.mock("react-native-safe-area-context", () => ({
  useSafeAreaFrame: () => ({ width: 640, height: 360 }),
  useSafeAreaInsets: () => ({ top: 0, right: 48, bottom: 0, left: 24 }),
}))

it("keeps its items clear of the system bars at the sides", async () => {
  await render(<BottomBar />)

  expect(screen.root).toHaveStyle({ paddingLeft: 24, paddingRight: 48 })
})
