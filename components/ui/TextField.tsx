import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { mergeClassNames } from "./classNames"
import { FieldError } from "./FieldError"
import { SURFACE_CLASS_NAMES, useNestedSurface } from "./surface"
import { TextInput, type TextInputProps } from "./TextInput"

interface TextFieldProps extends Omit<TextInputProps, "onLimitExceeded"> {
  label: string
  errorMessage?: string | null
  /** Draws the text alone, without the field's box. */
  isBorderless?: boolean
}

/** A short input that shows its error, or its limit when an edit passes it. */
export function TextField({
  label,
  errorMessage,
  isBorderless,
  className,
  onChangeText,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation()
  const surface = useNestedSurface()
  const [isLimitExceeded, setIsLimitExceeded] = useState(false)
  const message = isLimitExceeded
    ? t("errors.textTooLong", { limit: props.characterLimit ?? 0 })
    : errorMessage
  const boxClassName = mergeClassNames(
    "min-h-11 rounded-control border px-3 py-2",
    SURFACE_CLASS_NAMES[surface],
    message ? "border-red-solid" : "border-transparent",
  )

  return (
    <View className={mergeClassNames("gap-1.5", className)}>
      <TextInput
        aria-label={label}
        placeholder={label}
        {...props}
        className={isBorderless ? undefined : boxClassName}
        onLimitExceeded={() => setIsLimitExceeded(true)}
        onChangeText={text => {
          setIsLimitExceeded(false)
          onChangeText?.(text)
        }}
      />
      <FieldError message={message} />
    </View>
  )
}
