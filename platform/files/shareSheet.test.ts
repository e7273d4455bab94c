import { shareAsync } from "expo-sharing"
import { Platform, Share } from "react-native"
import { expect, it, vi } from "vitest"

import { shareSheet } from "./shareSheet"

vi.mock("expo-sharing", () => ({ shareAsync: vi.fn() }))

it("passes the MIME type on Android only", async () => {
  await shareSheet.shareFile({ uri: "file:///a.csv", mime: "text/csv" })

  const expectedOptions = Platform.select({ android: { mimeType: "text/csv" }, ios: {} })
  expect(shareAsync).toHaveBeenCalledWith("file:///a.csv", expectedOptions)
})

it("shares text as a message", async () => {
  const share = vi
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "dismissedAction", activityType: null })

  await shareSheet.shareText("hello")

  expect(share).toHaveBeenCalledWith({ message: "hello" })
})
