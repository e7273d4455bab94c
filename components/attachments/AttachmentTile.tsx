import Play from "lucide-react-native/icons/play"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable, type TouchableProps } from "@/components/ui/Touchable"
import { useIsTablet } from "@/components/ui/useIsTablet"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { formatDuration } from "@/lib/i18n/units"
import type { ColorToken } from "@/lib/theme/colors"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { ATTACHMENT_APPEARANCES, getAspectRatio, getThumbnailPath } from "./attachmentAppearance"
import { Thumbnail } from "./Thumbnail"

const PHONE_TILE_SIZE = 112
const TABLET_TILE_SIZE = 144
const MIN_ASPECT_RATIO = 0.75
const MAX_ASPECT_RATIO = 1.2
/** An icon and two lines must fit the tile. The viewer shows the same text at any size. */
const MAX_FONT_SCALE = 1.6

interface TileContentProps {
  attachment: Attachment
  /** The duration, or else the file size. */
  detail: string
  size: number
}

function TileDetail({ attachment, detail, color }: TileContentProps & { color: ColorToken }) {
  const isPlayable = attachment.durationMs !== null
  return (
    <View className="flex-row items-center gap-1">
      {isPlayable && <Icon icon={Play} size={11} color={color} isFilled />}
      <Text
        variant="caption"
        weight={isPlayable ? "semibold" : "normal"}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {detail}
      </Text>
    </View>
  )
}

function ThumbnailContent({ path, ...props }: TileContentProps & { path: string }) {
  const aspectRatio = getAspectRatio(props.attachment)
  const width = props.size * Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio))
  return (
    <>
      <Thumbnail path={path} width={Math.round(width)} height={props.size} />
      {props.attachment.kind === "video" && (
        <View className="absolute bottom-1.5 left-1.5 rounded-full bg-card px-2 py-0.5">
          <TileDetail {...props} color="foreground" />
        </View>
      )}
    </>
  )
}

function FileContent(props: TileContentProps) {
  const { kind, fileName } = props.attachment
  const { icon, hue } = ATTACHMENT_APPEARANCES[kind]
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  return (
    <View
      className="items-center justify-center gap-1 rounded-control px-2"
      style={{ width: props.size, height: props.size, backgroundColor }}
    >
      <Icon
        icon={icon}
        size={fileName === null ? 44 : 30}
        color={`${hue}-text`}
        strokeWidth={1.8}
      />
      {fileName !== null && (
        <Text
          variant="caption"
          weight="semibold"
          color={`${hue}-text`}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {fileName}
        </Text>
      )}
      <TileDetail {...props} color={`${hue}-text`} />
    </View>
  )
}

interface AttachmentTileProps extends TouchableProps {
  attachment: Attachment
  name: string
}

export function AttachmentTile({ attachment, name, ...props }: AttachmentTileProps) {
  const { t } = useTranslation()
  const { formatByteCount } = useFormatter()
  const size = useIsTablet() ? TABLET_TILE_SIZE : PHONE_TILE_SIZE
  const { bytes, durationMs, fileName, kind } = attachment
  const thumbnailPath = getThumbnailPath(attachment)
  const detail = durationMs === null ? formatByteCount(bytes) : formatDuration(durationMs)
  const visibleTexts = thumbnailPath ? [kind === "video" && detail] : [fileName, detail]
  const label = [name, ...visibleTexts].filter(Boolean).join(t("common.listSeparator"))

  return (
    <Touchable {...props} aria-label={label}>
      {thumbnailPath ? (
        <ThumbnailContent
          attachment={attachment}
          detail={detail}
          size={size}
          path={thumbnailPath}
        />
      ) : (
        <FileContent attachment={attachment} detail={detail} size={size} />
      )}
    </Touchable>
  )
}
