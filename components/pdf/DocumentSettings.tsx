import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { MAX_TITLE_LENGTH } from "@/lib/database/schema"

import type { PdfDocumentState } from "./usePdfDocument"

interface DocumentSettingsProps {
  state: PdfDocumentState
  onOpenPicker: () => void
}

export function DocumentSettings({ state, onOpenPicker }: DocumentSettingsProps) {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const memoCount = state.memoKeys.length
  return (
    <ListGroup>
      <View
        className={mergeClassNames(
          "min-h-13 px-3.5 py-1",
          !isLargeText && "flex-row items-center gap-3",
        )}
      >
        <Text aria-hidden>{t("editor.title")}</Text>
        <TextField
          isBorderless
          multiline={isLargeText}
          submitBehavior="blurAndSubmit"
          label={t("editor.title")}
          placeholder={state.defaultTitle}
          initialText={state.typedTitle}
          characterLimit={MAX_TITLE_LENGTH}
          enterKeyHint="done"
          onChangeText={state.setTitle}
          className={isLargeText ? undefined : "flex-1"}
          style={{ minHeight: 44, textAlign: isLargeText ? "left" : "right" }}
        />
      </View>
      <ListRow
        title={t("pdf.pageSize")}
        trailing={
          <SegmentedControl
            label={t("pdf.pageSize")}
            segments={[
              { value: "a4", label: t("pdf.pageSizes.a4") },
              { value: "letter", label: t("pdf.pageSizes.letter") },
            ]}
            value={state.pdfDocument.pageSize}
            onChange={state.setPageSize}
          />
        }
      />
      <ListRow
        hasChevron
        title={t("pdf.memos")}
        value={memoCount === 0 ? t("pdf.noneChosen") : t("pdf.chosenCount", { count: memoCount })}
        onPress={onOpenPicker}
      />
    </ListGroup>
  )
}
