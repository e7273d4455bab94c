import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication"
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture"
import { Platform } from "react-native"
import { expect, it, vi } from "vitest"

import { createLockServices } from "./lockServices"

vi.mock("expo-local-authentication", () => ({
  authenticateAsync: vi.fn(),
  getEnrolledLevelAsync: vi.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}))
vi.mock("expo-screen-capture", () => ({
  allowScreenCaptureAsync: vi.fn(),
  disableAppSwitcherProtectionAsync: vi.fn(),
  enableAppSwitcherProtectionAsync: vi.fn(),
  preventScreenCaptureAsync: vi.fn(),
}))

const LABELS = { promptMessage: "Unlock Sheaf", cancelLabel: "Cancel" }
const { appSwitcher, authenticator } = createLockServices()

it("lets the phone's passcode unlock when biometrics stop working", async () => {
  vi.mocked(authenticateAsync).mockImplementation(async options =>
    options?.disableDeviceFallback ? { success: false, error: "lockout" } : { success: true },
  )

  expect(await authenticator.authenticateUser(LABELS)).toBe("success")
  expect(authenticateAsync).toHaveBeenLastCalledWith(expect.objectContaining(LABELS))
})

it("counts a passcode without biometrics as a screen lock", async () => {
  vi.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET)

  expect(await authenticator.hasPasscode()).toBe(true)
})

it.each([
  ["user_cancel", "SECRET", "cancelled"],
  ["system_cancel", "SECRET", "cancelled"],
  ["app_cancel", "SECRET", "cancelled"],
  ["lockout", "SECRET", "failed"],
  ["authentication_failed", "SECRET", "failed"],
  ["not_enrolled", "SECRET", "failed"],
  ["unknown", "NONE", "failed"],
  ["not_enrolled", "NONE", "noPasscode"],
  ["passcode_not_set", "NONE", "noPasscode"],
] as const)("maps error %s at security level %s to %s", async (error, level, expected) => {
  vi.mocked(authenticateAsync).mockResolvedValue({ success: false, error })
  vi.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level])

  expect(await authenticator.authenticateUser(LABELS)).toBe(expected)
})

it.runIf(Platform.OS === "ios")("toggles a full blur of the snapshot on iOS", async () => {
  await appSwitcher.setSnapshotHidden(true)
  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1)

  await appSwitcher.setSnapshotHidden(false)
  expect(disableAppSwitcherProtectionAsync).toHaveBeenCalledOnce()
})

it.runIf(Platform.OS === "android")("toggles the secure window flag on Android", async () => {
  await appSwitcher.setSnapshotHidden(true)
  expect(preventScreenCaptureAsync).toHaveBeenCalledOnce()

  await appSwitcher.setSnapshotHidden(false)
  expect(allowScreenCaptureAsync).toHaveBeenCalledOnce()
})
