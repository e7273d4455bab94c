import type { AndroidNativeProps, IOSNativeProps } from "@react-native-community/datetimepicker"
import { render } from "@testing-library/react-native"
import { expect, it, vi } from "vitest"

import type { InlineDatePickerProps } from "@/lib/services/datePicker"

import { createDatePicker } from "./datePicker"

const { openDialog, NativePicker } = vi.hoisted(() => ({
  openDialog: vi.fn<(props: AndroidNativeProps) => void>(),
  NativePicker: vi.fn((_props: IOSNativeProps) => null),
}))
vi.mock("@react-native-community/datetimepicker", () => ({
  default: NativePicker,
  DateTimePickerAndroid: { open: openDialog },
}))

const OPTIONS = {
  mode: "datetime",
  value: new Date(0),
  localeOverride: null,
  uses24HourClock: true,
  weekStart: 1,
} as const
const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } }
const PICKED_DAY = new Date("2027-05-01T00:00")
const PICKED_TIME = new Date("2027-05-01T08:30")
const datePicker = createDatePicker()

if (datePicker.presentation === "dialog") {
  it("opens the time dialog on the picked day", async () => {
    openDialog.mockImplementationOnce(props => props.onValueChange?.(CHANGE_EVENT, PICKED_DAY))
    openDialog.mockImplementationOnce(props => props.onValueChange?.(CHANGE_EVENT, PICKED_TIME))

    expect(await datePicker.pickDate(OPTIONS)).toBe(PICKED_TIME)
    expect(openDialog.mock.lastCall?.[0]).toMatchObject({
      mode: "time",
      value: PICKED_DAY,
      is24Hour: true,
    })
  })

  it("resolves to null when the dialog is dismissed", async () => {
    openDialog.mockImplementationOnce(props => props.onDismiss?.())

    expect(await datePicker.pickDate(OPTIONS)).toBeNull()
  })

  it("rejects when the dialog cannot open", async () => {
    openDialog.mockImplementationOnce(props => props.onError?.(new Error("E_NO_ACTIVITY")))

    await expect(datePicker.pickDate(OPTIONS)).rejects.toThrow("E_NO_ACTIVITY")
  })
} else {
  const renderPicker = (props: Partial<InlineDatePickerProps> = {}) =>
    render(
      <datePicker.View
        {...OPTIONS}
        accessibilityLabel="Date"
        colorScheme="dark"
        accentColor="blue"
        onChange={vi.fn()}
        {...props}
      />,
    )

  it("reports the value of the inline picker", async () => {
    const onChange = vi.fn()
    await renderPicker({ onChange })

    NativePicker.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, PICKED_TIME)

    expect(onChange).toHaveBeenCalledWith(PICKED_TIME)
  })

  it("shows the phone's own calendar without a locale override", async () => {
    await renderPicker()

    expect(NativePicker.mock.lastCall?.[0]).toMatchObject({ display: "inline", locale: undefined })
  })

  it("shows a spinner in the overriding locale with the phone's clock format", async () => {
    await renderPicker({ localeOverride: "de-US" })

    expect(NativePicker.mock.lastCall?.[0]).toMatchObject({
      display: "spinner",
      locale: "de_US@hours=h23",
    })
  })
}
