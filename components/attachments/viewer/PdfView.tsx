import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import type { PdfPagesProps } from "@/lib/services/mediaPlayback"
import { useServices } from "@/lib/services/servicesContext"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { UnreadableFileState } from "./FileStates"

/** Fills its parent with a PDF's pages and a page counter. Give it a new `key` with a new `uri`. */
export function PdfView(props: Pick<PdfPagesProps, "uri" | "onZoomChange">) {
  const { t } = useTranslation()
  const { PdfPages } = useServices()
  const { background } = useThemeColors()
  const [page, setPage] = useState<{ position: number; total: number } | null>(null)
  const [hasError, setHasError] = useState(false)

  if (hasError) return <UnreadableFileState />
  return (
    <View className="flex-1">
      <PdfPages
        {...props}
        backgroundColor={background}
        onPageChange={(position, total) => setPage({ position, total })}
        onError={() => setHasError(true)}
      />
      {page ? (
        <View className="absolute bottom-3 self-center rounded-full bg-muted px-3 py-1">
          <Text variant="caption" weight="semibold" isTabular>
            {t("attachments.viewer.page", page)}
          </Text>
        </View>
      ) : (
        <Spinner label={t("common.loading")} style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}
