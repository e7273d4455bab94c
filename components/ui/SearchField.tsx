import CircleX from "lucide-react-native/icons/circle-x"
import Search from "lucide-react-native/icons/search"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import type { TextInputInstance } from "react-native"

import { Card } from "./Card"
import { mergeClassNames } from "./classNames"
import { Icon } from "./Icon"
import { TextInput } from "./TextInput"
import { Touchable } from "./Touchable"

interface SearchFieldProps {
  label: string
  initialText?: string
  autoFocus?: boolean
  className?: string
  onChangeText: (text: string) => void
  /** Runs for the keyboard's Return key, which otherwise only closes the keyboard. */
  onSubmit?: () => void
}

export function SearchField({
  label,
  initialText = "",
  autoFocus,
  className,
  onChangeText,
  onSubmit,
}: SearchFieldProps) {
  const { t } = useTranslation()
  const inputRef = useRef<TextInputInstance>(null)
  const [hasText, setHasText] = useState(initialText !== "")

  function handleChangeText(text: string): void {
    setHasText(text !== "")
    onChangeText(text)
  }

  function clearText(): void {
    inputRef.current?.clear()
    inputRef.current?.focus()
    handleChangeText("")
  }

  return (
    <Card
      className={mergeClassNames("flex-row items-center gap-2 rounded-control pl-3", className)}
    >
      <Icon icon={Search} size={20} color="secondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        initialText={initialText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={onSubmit ? "done" : "search"}
        onSubmitEditing={onSubmit}
        onChangeText={handleChangeText}
        className="min-h-11 flex-1"
      />
      {hasText && (
        <Touchable
          aria-label={t("common.clearText")}
          onPress={clearText}
          className="size-11 items-center justify-center"
        >
          <Icon icon={CircleX} size={18} color="secondary" />
        </Touchable>
      )}
    </Card>
  )
}
