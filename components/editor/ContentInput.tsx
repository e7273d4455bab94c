import { useEffect, useImperativeHandle, useRef } from "react"
import { useTranslation } from "react-i18next"
import type { TextInputInstance } from "react-native"

import { TextInput, type TextInputProps } from "@/components/ui/TextInput"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useDraftField } from "@/lib/drafts/useDraftField"

interface ContentInputProps extends Pick<
  TextInputProps,
  | "ref"
  | "aria-label"
  | "placeholder"
  | "autoFocus"
  | "className"
  | "style"
  | "onFocus"
  | "onBlur"
  | "onLayout"
  | "onSelectionChange"
> {
  draft: MemoDraft
}

/** The Content field. Give it a bounded height: it scrolls, so long text stays fast. */
export function ContentInput({ ref, draft, autoFocus, ...props }: ContentInputProps) {
  const { t } = useTranslation()
  const { mountIndex, initialText, onChangeText } = useDraftField(draft, "content")
  const inputRef = useRef<TextInputInstance>(null)
  const isFocusedRef = useRef(false)
  // A native input also reports a selection when it mounts, which is not the user's cursor.
  const selectionEndRef = useRef<number | null>(null)

  useImperativeHandle(ref, () => inputRef.current as TextInputInstance)

  // Inserted text remounts the input, and typing must continue behind that text.
  useEffect(() => {
    if (mountIndex === 0) return
    const cursorIndex = isFocusedRef.current ? draft.getCursorIndex() : null
    isFocusedRef.current = false
    selectionEndRef.current = cursorIndex
    if (cursorIndex === null) return
    inputRef.current?.focus()
    inputRef.current?.setSelection(cursorIndex, cursorIndex)
  }, [draft, mountIndex])

  return (
    <TextInput
      key={mountIndex}
      aria-label={t("editor.content")}
      {...props}
      ref={inputRef}
      multiline
      autoFocus={autoFocus === true && mountIndex === 0}
      initialText={initialText}
      onChangeText={text => {
        // Until the input reports a selection, the cursor is at the end.
        if (selectionEndRef.current === null) draft.setCursorIndex(text.length)
        onChangeText(text)
      }}
      onSelectionChange={event => {
        const { selection } = event.nativeEvent
        selectionEndRef.current = selection.end
        if (isFocusedRef.current) draft.setCursorIndex(selection.end)
        props.onSelectionChange?.(event)
      }}
      onFocus={event => {
        isFocusedRef.current = true
        draft.setCursorIndex(selectionEndRef.current ?? draft.getText().content.length)
        props.onFocus?.(event)
      }}
      onBlur={event => {
        isFocusedRef.current = false
        props.onBlur?.(event)
      }}
    />
  )
}
