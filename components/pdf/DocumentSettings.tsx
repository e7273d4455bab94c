import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"
import { MAX_TITLE_LENGTH } from "@/lib/database/schema"

import type { PdfDocumentState } from "./usePdfDocument"

interface DocumentSettingsProps {
  state: PdfDocumentState
  onOpenPicker: () => void
}

export function DocumentSettings({ state, onOpenPicker }: DocumentSettingsProps) {
  const { t } = useTranslation()
  const memoCount = state.memoKeys.length
  return (
    <ListGroup>
      <View className="min-h-13 flex-row items-center gap-3 px-3.5 py-1">
        <Text aria-hidden>{t("editor.title")}</Text>
        <TextField
          isBorderless
          label={t("editor.title")}
          placeholder={state.defaultTitle}
          initialText={state.typedTitle}
          characterLimit={MAX_TITLE_LENGTH}
          enterKeyHint="done"
          onChangeText={state.setTitle}
          className="flex-1"
          style={{ minHeight: 44, textAlign: "right" }}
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
