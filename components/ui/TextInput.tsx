import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { useContext, useRef, useState, type Ref } from "react"
import {
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from "react-native"

import { countCharacters } from "@/lib/text/characters"
import { useActiveScheme, useThemeColors } from "@/lib/theme/useThemeColors"

import { mergeClassNames } from "./classNames"
import { SheetContext } from "./sheetContext"
import { TEXT_VARIANT_CLASS_NAMES } from "./Text"

// iOS misplaces the text of a single-line input that has a line height.
const SINGLE_LINE_CLASS_NAME = "font-sans text-[16px] font-normal"

// The sheet's input declares gesture-handler's ref type, but forwards the native instance.
const SheetTextInput = BottomSheetTextInput as unknown as typeof NativeTextInput

export interface TextInputProps extends Omit<
  NativeTextInputProps,
  "value" | "defaultValue" | "maxLength"
> {
  ref?: Ref<TextInputInstance>
  /** Read at mount only. Change the input's `key` to replace its text. */
  initialText?: string
  /** The type style of a multiline input. */
  variant?: "title" | "body"
  /** An edit that would pass this many characters is refused whole. */
  characterLimit?: number
  onLimitExceeded?: () => void
}

/** Uncontrolled, because a controlled value interrupts IME composition on iOS. */
export function TextInput({
  initialText = "",
  variant = "body",
  characterLimit,
  autoFocus,
  className,
  style,
  onChangeText,
  onLimitExceeded,
  ...props
}: TextInputProps) {
  const colors = useThemeColors()
  const colorScheme = useActiveScheme()
  const Input = useContext(SheetContext) ? SheetTextInput : NativeTextInput
  const [mount, setMount] = useState({ index: 0, text: initialText })
  const acceptedTextRef = useRef(initialText)

  function handleChangeText(text: string): void {
    // The native `maxLength` would cut pasted text silently.
    if (characterLimit !== undefined && countCharacters(text) > characterLimit) {
      setMount({ index: mount.index + 1, text: acceptedTextRef.current })
      onLimitExceeded?.()
      return
    }
    acceptedTextRef.current = text
    onChangeText?.(text)
  }

  return (
    <Input
      key={mount.index}
      placeholderTextColor={colors.secondary}
      cursorColor={colors["blue-solid"]}
      keyboardAppearance={colorScheme}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...props}
      defaultValue={mount.text}
      autoFocus={autoFocus === true || mount.index > 0}
      onChangeText={handleChangeText}
      className={mergeClassNames(
        "min-w-0 p-0",
        props.multiline ? TEXT_VARIANT_CLASS_NAMES[variant] : SINGLE_LINE_CLASS_NAME,
        className,
      )}
      style={[{ color: colors.foreground }, style]}
    />
  )
}
