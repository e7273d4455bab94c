import { View } from "react-native"

import { ATTACHMENT_APPEARANCES } from "@/components/attachments/attachmentAppearance"
import type { StorageUsage } from "@/lib/storage/storageRepository"
import { useThemeColors } from "@/lib/theme/useThemeColors"

export function UsageBar({ usage }: { usage: StorageUsage }) {
  const colors = useThemeColors()
  const segments = [
    ...usage.kinds.map(({ kind, byteCount }) => ({
      key: kind,
      byteCount,
      color: colors[`${ATTACHMENT_APPEARANCES[kind].hue}-solid`],
    })),
    { key: "database", byteCount: usage.databaseByteCount, color: colors.secondary },
  ].filter(segment => segment.byteCount > 0)

  return (
    <View aria-hidden className="my-3 h-3.5 flex-row gap-0.5 overflow-hidden rounded-full">
      {segments.map(({ key, byteCount, color }) => (
        <View
          key={key}
          className="basis-1"
          style={{ flexGrow: byteCount / usage.totalByteCount, backgroundColor: color }}
        />
      ))}
    </View>
  )
}
