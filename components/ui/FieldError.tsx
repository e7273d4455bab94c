import CircleAlert from "lucide-react-native/icons/circle-alert"
import { View } from "react-native"

import { Icon } from "./Icon"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

export function FieldError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5">
      <Icon icon={CircleAlert} size={16} color="red-text" />
      <Text variant="label" color="red-text" className="shrink">
        {message}
      </Text>
    </View>
  )
}
