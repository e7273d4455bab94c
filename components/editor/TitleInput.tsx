import { useTranslation } from "react-i18next"

import { MAX_TITLE_FONT_SCALE } from "@/components/ui/fontScale"
import { TextField } from "@/components/ui/TextField"
import { MAX_TITLE_LENGTH } from "@/lib/database/schema"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useDraftField } from "@/lib/drafts/useDraftField"

interface TitleInputProps {
  draft: MemoDraft
  placeholder: string
  autoFocus: boolean
  onSubmit: () => void
}

export function TitleInput({ draft, placeholder, autoFocus, onSubmit }: TitleInputProps) {
  const { t } = useTranslation()
  const { mountIndex, initialText, onChangeText } = useDraftField(draft, "title")
  return (
    <TextField
      key={mountIndex}
      isBorderless
      // A long title wraps, but Return moves on to Content.
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      enterKeyHint="next"
      variant="title"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      label={t("editor.title")}
      placeholder={placeholder}
      autoFocus={autoFocus && mountIndex === 0}
      initialText={initialText}
      characterLimit={MAX_TITLE_LENGTH}
      onChangeText={text => onChangeText(text.replace(/[\r\n]+/g, " "))}
      onSubmitEditing={onSubmit}
      className="px-5 py-1.5"
    />
  )
}
