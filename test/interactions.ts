import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { DeviceEventEmitter, StyleSheet, type AppStateStatus, type ViewStyle } from "react-native"
import type { TestInstance } from "test-renderer"
import { expect } from "vitest"

type Name = string | RegExp

export function findControl(name: Name, role = "button") {
  return screen.findByRole(role, { name })
}

export async function pressControl(name: Name, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }))
}

export async function pressButtons(...names: Name[]) {
  for (const name of names) await pressControl(name)
}

export async function longPressControl(name: Name) {
  await fireEvent(await findControl(name), "longPress")
}

export function findField(label: Name) {
  return waitFor(() => {
    const field = screen.getAllByLabelText(label).find(element => element.type === "TextInput")
    if (!field) throw new Error(`no TextInput has the label ${String(label)}`)
    return field
  })
}

export async function fillField(label: Name, text: string) {
  await fireEvent.changeText(await findField(label), text)
}

export async function expectText(text: Name) {
  expect(await screen.findByText(text)).toBeOnTheScreen()
}

export async function expectNoText(text: Name) {
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen())
}

/** FlashList positions its recycled rows absolutely, so tree order is not display order. */
function getTopOffset(element: TestInstance | null): number {
  if (!element) return 0
  const top = StyleSheet.flatten(element.props.style as ViewStyle | undefined)?.top
  return (typeof top === "number" ? top : 0) + getTopOffset(element.parent)
}

/** Waits until the texts that match `pattern` are exactly `expectedTexts`, from top to bottom. */
export async function expectTextOrder(pattern: RegExp, expectedTexts: string[]) {
  await waitFor(() => {
    const texts = screen
      .queryAllByText(pattern)
      .toSorted((left, right) => getTopOffset(left) - getTopOffset(right))
      .map(element => element.children.filter(child => typeof child === "string").join(""))
    expect(texts).toEqual(expectedTexts)
  })
}

export async function setAppState(status: AppStateStatus) {
  await act(() => DeviceEventEmitter.emit("appStateDidChange", { app_state: status }))
}

export async function pressAndroidBack() {
  await act(() => DeviceEventEmitter.emit("hardwareBackPress"))
}
