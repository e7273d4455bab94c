import { act, screen, waitFor } from "@testing-library/react-native"
import { AccessibilityInfo, BackHandler, Platform } from "react-native"
import { afterEach, expect, it, vi } from "vitest"

import type { AuthenticationResult } from "@/lib/services/lockServices"
import { getSettings, updateSettings } from "@/lib/settings/settingsRepository"

import { insertMemo } from "../builders"
import { createFakeServices } from "../fakes/services"
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressAndroidBack,
  pressButtons,
  pressControl,
  setAppState,
} from "../interactions"
import { renderApp } from "../renderApp"

const LOCKED_TITLE = "Sheaf is locked"

afterEach(() => setAppState("active"))

/** The prompt at launch gives `launchResult`, and later prompts are cancelled. */
async function renderWithLock(launchResult: AuthenticationResult) {
  const services = createFakeServices()
  services.authenticator.authenticateUser
    .mockResolvedValue("cancelled")
    .mockResolvedValueOnce(launchResult)
  const result = await renderApp({
    services,
    memos: [{ title: "Secret" }],
    seedDatabase: database => updateSettings(database, { isLockEnabled: true }),
  })
  await screen.findByText("Secret", { includeHiddenElements: true })
  return result
}

async function leaveAndReturn() {
  await setAppState("background")
  await setAppState("active")
}

async function returnFromPermissionPrompt(durationMs: number) {
  const { services } = await renderWithLock("success")
  services.locator.requestPermission.mockReturnValue(new Promise(() => undefined))
  await pressButtons(/^Secret/, "Add place", "Use current position")
  await waitFor(() => expect(services.locator.requestPermission).toHaveBeenCalled())
  await setAppState("background")
  services.clock.advanceTime(durationMs)
  await setAppState("active")
}

it("is off by default", async () => {
  const { services } = await renderApp({ memos: [{ title: "Secret" }] })
  await expectText("Secret")

  await leaveAndReturn()

  await expectText("Secret")
  expect(services.authenticator.authenticateUser).not.toHaveBeenCalled()
  expect(services.appSwitcher.setSnapshotHidden).not.toHaveBeenCalled()
})

it("hides the app switcher snapshot for as long as the lock is on", async () => {
  const { services } = await renderApp()
  const { setSnapshotHidden } = services.appSwitcher
  await pressButtons("More", "Settings")

  await pressControl(/^App lock/, "switch")
  await waitFor(() => expect(setSnapshotHidden).toHaveBeenLastCalledWith(true))

  await pressControl(/^App lock/, "switch")
  await waitFor(() => expect(setSnapshotHidden).toHaveBeenLastCalledWith(false))
})

it("cannot be turned on without a phone passcode", async () => {
  const { services, database } = await renderApp()
  services.authenticator.authenticateUser.mockResolvedValue("noPasscode")
  await pressButtons("More", "Settings")

  await pressControl(/^App lock/, "switch")

  await expectText(/Set a passcode/)
  expect(await getSettings(database)).toMatchObject({ isLockEnabled: false })
})

it("cannot be turned off without authentication", async () => {
  const { services, database } = await renderWithLock("success")
  services.authenticator.authenticateUser.mockResolvedValue("failed")
  await pressButtons("More", "Settings")

  await pressControl(/^App lock/, "switch")

  await expectText(/couldn’t confirm/)
  expect(await getSettings(database)).toMatchObject({ isLockEnabled: true })
})

it("hides memos from sight and from a screen reader at launch", async () => {
  await renderWithLock("cancelled")

  await expectText(LOCKED_TITLE)
  await expectNoText("Secret")
  expect(screen.getByText("Secret", { includeHiddenElements: true })).not.toBeVisible()
})

it("unlocks on a second attempt after a failed one", async () => {
  const { services } = await renderWithLock("failed")
  await expectText(/couldn’t confirm/)
  services.authenticator.authenticateUser.mockResolvedValue("success")

  await pressControl("Unlock")

  await expectText("Secret")
})

it("opens, and stays enabled, when the phone's passcode was removed", async () => {
  const { database } = await renderWithLock("noPasscode")

  await expectText("Secret")
  await expectText(/App lock is paused/)
  expect(await getSettings(database)).toMatchObject({ isLockEnabled: true })
})

it("covers memos while the app is inactive, without locking", async () => {
  await renderWithLock("success")

  await setAppState("inactive")
  await expectNoText("Secret")

  await setAppState("active")
  await expectText("Secret")
})

it("keeps an open sheet and its unsaved input across a lock", async () => {
  const { services } = await renderWithLock("success")
  await pressButtons(/^Secret/, "Add place", "Name this place")
  await fillField("Place name", "Home")

  await leaveAndReturn()
  await expectNoText("Name this place")
  services.authenticator.authenticateUser.mockResolvedValue("success")
  await pressButtons("Unlock", "Save")

  expect(await findControl("Place, Home")).toBeOnTheScreen()
})

it("stays unlocked on a return from a system screen within two minutes", async () => {
  await returnFromPermissionPrompt(119_000)

  await expectNoText(LOCKED_TITLE)
})

it("locks on a return from a system screen after two minutes", async () => {
  await returnFromPermissionPrompt(121_000)

  await expectText(LOCKED_TITLE)
})

it("does not prompt again after the system's passcode screen is cancelled", async () => {
  const { services } = await renderWithLock("cancelled")
  const prompt = Promise.withResolvers<AuthenticationResult>()
  services.authenticator.authenticateUser.mockClear().mockReturnValue(prompt.promise)
  await pressControl("Unlock")

  await setAppState("background")
  await act(async () => prompt.resolve("cancelled"))
  await setAppState("active")

  await expectText(LOCKED_TITLE)
  expect(services.authenticator.authenticateUser).toHaveBeenCalledOnce()
})

it("shows a tapped notification's memo only after unlocking", async () => {
  const { services, database } = await renderWithLock("cancelled")
  const { id: memoId } = await insertMemo(database, { title: "Diagnosis" })
  const notification = { id: "1", title: "Sheaf", body: "", memoId, deliveredAt: 0 }

  await act(() => services.scheduler.emitResponse({ action: "open", notification }))
  const title = await screen.findByDisplayValue("Diagnosis", { includeHiddenElements: true })
  expect(title).not.toBeVisible()

  services.authenticator.authenticateUser.mockResolvedValue("success")
  await pressControl("Unlock")
  expect(await screen.findByDisplayValue("Diagnosis")).toBeVisible()
})

it("announces nothing from behind the lock screen", async () => {
  const { services } = await renderWithLock("success")
  const serviceCheck = Promise.withResolvers<boolean>()
  services.locator.isServiceEnabled.mockReturnValue(serviceCheck.promise)
  await pressButtons(/^Secret/, "Add place", "Use current position")
  await leaveAndReturn()
  const announceMessage = vi.spyOn(AccessibilityInfo, "announceForAccessibility")

  serviceCheck.resolve(false)

  await screen.findByText(/Location is turned off/, { includeHiddenElements: true })
  expect(announceMessage).not.toHaveBeenCalled()
})

it.runIf(Platform.OS === "android")("leaves the app on Back, and closes no sheet", async () => {
  const { services } = await renderWithLock("success")
  const exitApp = vi.spyOn(BackHandler, "exitApp").mockReturnValue()
  await pressButtons(/^Secret/, "Add place")
  await leaveAndReturn()

  await pressAndroidBack()
  services.authenticator.authenticateUser.mockResolvedValue("success")
  await pressControl("Unlock")

  expect(exitApp).toHaveBeenCalledOnce()
  await expectText("Pick on the map")
})
