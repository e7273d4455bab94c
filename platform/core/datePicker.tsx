import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from "@react-native-community/datetimepicker"
import { Platform } from "react-native"

import type {
  DatePicker,
  DatePickerOptions,
  InlineDatePickerProps,
} from "@/lib/services/datePicker"

/** An explicit locale discards the phone's clock format, so an ICU keyword states it again. */
function toLocaleIdentifier(locale: string, uses24HourClock: boolean): string {
  return `${locale.replace("-", "_")}@hours=${uses24HourClock ? "h23" : "h12"}`
}

function IosDatePicker({
  mode,
  value,
  localeOverride,
  uses24HourClock,
  accessibilityLabel,
  colorScheme,
  accentColor,
  onChange,
}: InlineDatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode={mode}
      // Only the spinner applies `locale` fully: the calendar would mix two languages.
      display={mode === "time" || localeOverride ? "spinner" : "inline"}
      value={value}
      locale={localeOverride ? toLocaleIdentifier(localeOverride, uses24HourClock) : undefined}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  )
}

function openAndroidDialog(
  mode: "date" | "time",
  options: DatePickerOptions,
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value: options.value,
      is24Hour: options.uses24HourClock,
      firstDayOfWeek: options.weekStart as AndroidNativeProps["firstDayOfWeek"],
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    })
  })
}

async function pickAndroidDate(options: DatePickerOptions): Promise<Date | null> {
  if (options.mode !== "datetime") return openAndroidDialog(options.mode, options)
  // Android has no combined dialog.
  const date = await openAndroidDialog("date", options)
  return date && openAndroidDialog("time", { ...options, value: date })
}

export function createDatePicker(): DatePicker {
  return Platform.OS === "android"
    ? { presentation: "dialog", pickDate: pickAndroidDate }
    : { presentation: "inline", View: IosDatePicker }
}
