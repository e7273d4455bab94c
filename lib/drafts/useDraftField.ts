import { useEffect, useRef, useState } from "react"

import type { MemoText } from "@/lib/memos/memoRepository"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"

import type { MemoDraft } from "./memoDraft"

interface DraftField {
  /** Use as the input's `key`: it changes when something other than the input changed the text. */
  mountIndex: number
  initialText: string
  onChangeText: (text: string) => void
}

/**
 * Binds an uncontrolled input to one field of `draft`. Typing causes no render, and no text is
 * fed back to a mounted input, because that would interrupt IME composition.
 */
export function useDraftField(draft: MemoDraft, field: keyof MemoText): DraftField {
  const isScreenFocused = useIsScreenFocused()
  const [mount, setMount] = useState(() => ({ mountIndex: 0, initialText: draft.getText()[field] }))
  const inputTextRef = useRef(mount.initialText)

  useEffect(() => {
    if (!isScreenFocused) return
    function remountIfStale(): void {
      const initialText = draft.getText()[field]
      if (initialText === inputTextRef.current) return
      inputTextRef.current = initialText
      setMount(({ mountIndex }) => ({ mountIndex: mountIndex + 1, initialText }))
    }
    remountIfStale()
    return draft.addListener(remountIfStale)
  }, [draft, field, isScreenFocused])

  function onChangeText(text: string): void {
    inputTextRef.current = text
    draft.updateText({ [field]: text }, draft.getCursorIndex())
  }

  return { ...mount, onChangeText }
}
