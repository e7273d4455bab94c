import { render, screen } from "@testing-library/react-native"
import { registerRootComponent } from "expo"
import { expect, it, vi } from "vitest"

import { createDeviceServices } from "@/platform/deviceServices"

import { createFakeServices } from "./fakes/services"
import { findControl } from "./interactions"

vi.mock("expo", () => ({ registerRootComponent: vi.fn() }))
vi.mock("@/platform/deviceServices", () => ({ createDeviceServices: vi.fn() }))

it("lays out the whole app by the rules of CSS, as the preview does", async () => {
  vi.mocked(createDeviceServices).mockReturnValue(createFakeServices())
  await import("@/index")
  const [DeviceApp] = vi.mocked(registerRootComponent).mock.lastCall!

  await render(<DeviceApp />)

  expect(screen.root).toContainElement(await findControl("New memo"))
  expect(screen.root?.type).toBe("LayoutConformance")
  expect(screen.root).toHaveProp("mode", "strict")
})
