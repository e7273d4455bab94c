import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Dimensions } from "react-native"
import { KeyboardController } from "react-native-keyboard-controller"
import { expect, it, vi } from "vitest"

import { useActiveScheme } from "@/lib/theme/useThemeColors"

import { SheetContext } from "./sheetContext"
import { TextInput } from "./TextInput"

vi.mock("@/lib/theme/useThemeColors", { spy: true })

const getInput = () => screen.getByLabelText("Note")

async function renderEditedInput() {
  await render(<TextInput aria-label="Note" initialText="Stored" />)
  await fireEvent.changeText(getInput(), "Stored and typed")
}

it("feeds no text back to the native input while the user types", async () => {
  await renderEditedInput()

  expect(getInput()).toHaveProp("defaultValue", "Stored")
})

it("passes the typed text along with a new text color", async () => {
  vi.mocked(useActiveScheme).mockReturnValue("light")
  await renderEditedInput()

  vi.mocked(useActiveScheme).mockReturnValue("dark")
  await screen.rerender(<TextInput aria-label="Note" initialText="Stored" />)

  expect(getInput()).toHaveProp("defaultValue", "Stored and typed")
})

it("passes the typed text along with a new text size", async () => {
  await renderEditedInput()

  await act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale: 1.5 } }))

  expect(getInput()).toHaveProp("defaultValue", "Stored and typed")
})

it("takes the focus in a sheet only after an open keyboard has closed", async () => {
  const dismissal = Promise.withResolvers<void>()
  vi.mocked(KeyboardController.isVisible).mockReturnValueOnce(true)
  vi.mocked(KeyboardController.dismiss).mockReturnValueOnce(dismissal.promise)
  await render(
    <SheetContext value={{ maxBodyHeight: 700, setHasUnsavedInput: vi.fn() }}>
      <TextInput aria-label="Note" autoFocus />
    </SheetContext>,
  )
  expect(getInput()).toHaveProp("autoFocus", false)

  await act(async () => dismissal.resolve())

  expect(getInput()).toHaveProp("autoFocus", true)
})
