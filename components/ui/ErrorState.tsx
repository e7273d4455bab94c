import RotateCw from "lucide-react-native/icons/rotate-cw"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "./Button"
import { EmptyState } from "./EmptyState"
import { useAnnouncement } from "./useAnnouncement"

interface ErrorStateProps extends PropsWithChildren {
  title: string
  message: string
  onRetry: () => void
}

export function ErrorState({ title, message, onRetry, children }: ErrorStateProps) {
  const { t } = useTranslation()
  useAnnouncement(title)
  return (
    <EmptyState
      illustration={{ center: { icon: TriangleAlert, hue: "red" } }}
      title={title}
      message={message}
    >
      <Button icon={RotateCw} label={t("common.retry")} onPress={onRetry} />
      {children}
    </EmptyState>
  )
}
