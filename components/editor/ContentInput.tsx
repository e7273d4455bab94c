import { useTranslation } from "react-i18next"

import { TextInput, type TextInputProps } from "@/components/ui/TextInput"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useDraftField } from "@/lib/drafts/useDraftField"

interface ContentInputProps extends Pick<
  TextInputProps,
  "ref" | "aria-label" | "placeholder" | "autoFocus" | "className" | "style" | "onFocus" | "onBlur"
> {
  draft: MemoDraft
}

/** The Content field. Give it a bounded height: it scrolls, so long text stays fast. */
export function ContentInput({ draft, autoFocus, ...props }: ContentInputProps) {
  const { t } = useTranslation()
  const { mountIndex, initialText, onChangeText } = useDraftField(draft, "content")
  return (
    <TextInput
      key={mountIndex}
      aria-label={t("editor.content")}
      {...props}
      multiline
      autoFocus={autoFocus === true && mountIndex === 0}
      initialText={initialText}
      onChangeText={onChangeText}
    />
  )
}
