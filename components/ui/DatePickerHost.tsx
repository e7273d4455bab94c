import { atom, useAtom, useSetAtom } from "jotai"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { getErrorMessage } from "@/lib/errors/errorMessage"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { DatePickerOptions } from "@/lib/services/datePicker"
import { useServices } from "@/lib/services/servicesContext"
import { useSettings } from "@/lib/settings/settingsQueries"
import { useActiveScheme, useThemeColors } from "@/lib/theme/useThemeColors"

import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { SheetBody } from "./SheetBody"
import { useShowToast } from "./Toast"

interface DateRequest extends Pick<DatePickerOptions, "mode" | "value"> {
  title: string
}

interface InlineDateRequest {
  title: string
  options: DatePickerOptions
  onAnswer: (date: Date | null) => void
}

const inlineRequestAtom = atom<InlineDateRequest | null>(null)

/** Returns a function that opens the platform's picker. It resolves to null without a choice. */
export function usePickDate(): (request: DateRequest) => Promise<Date | null> {
  const { t } = useTranslation()
  const { datePicker } = useServices()
  const { language, systemLanguage, locale, deviceLocale } = useFormatter()
  const { weekStart } = useSettings()
  const setInlineRequest = useSetAtom(inlineRequestAtom)
  const showToast = useShowToast()

  return ({ title, mode, value }) => {
    const options = {
      mode,
      value,
      localeOverride: language === systemLanguage ? null : locale,
      weekStart,
      uses24HourClock: deviceLocale.uses24HourClock,
    }
    if (datePicker.presentation === "inline") {
      return new Promise(resolve => setInlineRequest({ title, options, onAnswer: resolve }))
    }
    return datePicker.pickDate(options).catch((error: unknown) => {
      showToast({ message: getErrorMessage(error, t) })
      return null
    })
  }
}

function InlinePickerForm({ title, options, onAnswer }: InlineDateRequest) {
  const { t } = useTranslation()
  const { datePicker } = useServices()
  const colors = useThemeColors()
  const colorScheme = useActiveScheme()
  const [value, setValue] = useState(options.value)
  if (datePicker.presentation !== "inline") return null

  return (
    <SheetBody
      title={title}
      footer={<Button label={t("common.done")} onPress={() => onAnswer(value)} />}
    >
      <View className="items-center">
        <datePicker.View
          {...options}
          value={value}
          accessibilityLabel={title}
          colorScheme={colorScheme}
          accentColor={colors["blue-solid"]}
          onChange={setValue}
        />
      </View>
    </SheetBody>
  )
}

export function DatePickerHost() {
  const [request, setRequest] = useAtom(inlineRequestAtom)

  function submitAnswer(date: Date | null): void {
    setRequest(null)
    request?.onAnswer(date)
  }

  return (
    <Sheet isOpen={request !== null} onClose={() => submitAnswer(null)}>
      {request && <InlinePickerForm {...request} onAnswer={submitAnswer} />}
    </Sheet>
  )
}
