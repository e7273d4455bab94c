import Check from "lucide-react-native/icons/check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { Dialog } from "@/components/ui/Dialog"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"

interface OutcomeDialogProps {
  title: string
  messages: string[]
  isFailure?: boolean
  onClose: () => void
}

/** Stays until it is dismissed, because the user may have looked away during a long job. */
export function OutcomeDialog({ title, messages, isFailure, onClose }: OutcomeDialogProps) {
  const { t } = useTranslation()
  useAnnouncement(title)
  return (
    <Dialog label={title} onDismiss={onClose}>
      <View className="items-center gap-1.5 pt-1 pb-3">
        <IconTile
          isRound
          size={56}
          icon={isFailure ? TriangleAlert : Check}
          hue={isFailure ? "red" : "green"}
        />
        <Text role="heading" variant="heading" className="pt-2 text-center">
          {title}
        </Text>
        {messages.map(message => (
          <Text key={message} color="secondary" className="text-center">
            {message}
          </Text>
        ))}
      </View>
      <Button
        variant={isFailure ? "secondary" : "primary"}
        label={t(isFailure ? "common.close" : "common.done")}
        onPress={onClose}
      />
    </Dialog>
  )
}
