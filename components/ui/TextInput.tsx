import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import { useContext, useEffect, useLayoutEffect, useRef, useState, type Ref } from "react"
import {
  TextInput as NativeTextInput,
  useWindowDimensions,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from "react-native"
import { KeyboardController } from "react-native-keyboard-controller"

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
  const { fontScale } = useWindowDimensions()
  const isInSheet = useContext(SheetContext) !== null
  const Input = isInSheet ? SheetTextInput : NativeTextInput
  const [mountIndex, setMountIndex] = useState(0)
  const [defaultText, setDefaultText] = useState(initialText)
  const acceptedTextRef = useRef(initialText)
  // A sheet avoids only a keyboard that it saw opening, so an open one must close first.
  const [isFocusDeferred] = useState(
    () => isInSheet && autoFocus === true && KeyboardController.isVisible(),
  )

  // A new text color or size resets the native text to `defaultValue`, which would undo typing.
  useLayoutEffect(() => setDefaultText(acceptedTextRef.current), [colorScheme, fontScale])

  useEffect(() => {
    if (!isFocusDeferred) return
    void KeyboardController.dismiss().then(() => {
      setDefaultText(acceptedTextRef.current)
      setMountIndex(index => index + 1)
    })
  }, [isFocusDeferred])

  function handleChangeText(text: string): void {
    // The native `maxLength` would cut pasted text silently.
    if (characterLimit !== undefined && countCharacters(text) > characterLimit) {
      setDefaultText(acceptedTextRef.current)
      setMountIndex(mountIndex + 1)
      onLimitExceeded?.()
      return
    }
    acceptedTextRef.current = text
    onChangeText?.(text)
  }

  return (
    <Input
      key={mountIndex}
      placeholderTextColor={colors.secondary}
      cursorColor={colors["blue-solid"]}
      keyboardAppearance={colorScheme}
      textAlignVertical={props.multiline ? "top" : "center"}
      {...props}
      defaultValue={defaultText}
      autoFocus={(autoFocus === true && !isFocusDeferred) || mountIndex > 0}
      onChangeText={handleChangeText}
      className={mergeClassNames(
        // On a phone `p-0` sets each side, which would override a caller's `px-*`.
        "min-w-0 px-0 py-0",
        props.multiline ? TEXT_VARIANT_CLASS_NAMES[variant] : SINGLE_LINE_CLASS_NAME,
        className,
      )}
      style={[{ color: colors.foreground }, style]}
    />
  )
}
