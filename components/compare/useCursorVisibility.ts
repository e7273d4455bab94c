import { useRef } from "react"
import { Platform, type TextInputInstance } from "react-native"

import type { TextInputProps } from "@/components/ui/TextInput"

type CursorVisibilityProps = Pick<TextInputProps, "ref" | "onLayout" | "onSelectionChange">

/**
 * Returns input props that scroll to the cursor when the keyboard or a rotation resizes the input.
 * Android does that itself. On iOS, `setSelection` scrolls the selection into view.
 */
export function useCursorVisibility(): CursorVisibilityProps {
  const inputRef = useRef<TextInputInstance>(null)
  const selectionRef = useRef<{ start: number; end: number }>(null)
  return {
    ref: inputRef,
    onSelectionChange: event => {
      selectionRef.current = event.nativeEvent.selection
    },
    onLayout: () => {
      const selection = selectionRef.current
      if (Platform.OS === "ios" && selection && inputRef.current?.isFocused()) {
        inputRef.current.setSelection(selection.start, selection.end)
      }
    },
  }
}
