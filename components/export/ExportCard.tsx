import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { IconTile } from "@/components/ui/IconTile"
import { ListRow } from "@/components/ui/ListRow"

import { EXPORT_FORMATS, type ExportFormat } from "./exportFormats"

interface ExportCardProps {
  format: ExportFormat
  itemCount: number
  onExport: (format: ExportFormat) => void
}

export function ExportCard({ format, itemCount, onExport }: ExportCardProps) {
  const { t } = useTranslation()
  const isEmpty = itemCount === 0
  return (
    <Card className="grow basis-72 justify-between pt-1.5">
      <ListRow
        isEmphasized
        title={t(`exporting.${format}.title`)}
        subtitle={t(`exporting.${format}.description`)}
        leading={<IconTile size={44} {...EXPORT_FORMATS[format].appearance} />}
      />
      <View className="p-3.5 pt-1.5">
        <Button
          variant="secondary"
          disabled={isEmpty}
          label={
            isEmpty
              ? t(`exporting.${format}.empty`)
              : t(`exporting.${format}.action`, { count: itemCount })
          }
          onPress={() => onExport(format)}
        />
      </View>
    </Card>
  )
}
