import Check from "lucide-react-native/icons/check"
import MicOff from "lucide-react-native/icons/mic-off"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { ButtonRow } from "@/components/ui/ButtonRow"
import { Card } from "@/components/ui/Card"
import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import type { LabeledAction } from "@/components/ui/labeledAction"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { logError } from "@/lib/errors/logError"
import type { RecorderNotice, RecorderSession } from "@/lib/recorder/recorderSession"
import { useServices } from "@/lib/services/servicesContext"

const NOTICE_APPEARANCES: Record<RecorderNotice, IconAppearance> = {
  failed: { icon: MicOff, hue: "red" },
  interrupted: { icon: Check, hue: "green" },
  permissionDenied: { icon: MicOff, hue: "violet" },
  saveFailed: { icon: TriangleAlert, hue: "red" },
}

type NoticeActions = [secondary: LabeledAction, primary: LabeledAction]

interface RecorderNoticePanelProps {
  notice: RecorderNotice
  session: RecorderSession
  onDiscard: () => void
}

export function RecorderNoticePanel({ notice, session, onDiscard }: RecorderNoticePanelProps) {
  const { t } = useTranslation()
  const { systemUi } = useServices()
  const message = t(`recorder.notices.${notice}`)
  useAnnouncement(message)

  const startRecording = (): void => void session.startRecording()
  const saveAndClose = (): void => void session.saveRecording()

  function openSettings(): void {
    saveAndClose()
    systemUi.openAppSettings().catch(logError)
  }

  const cancelAction = { label: t("common.cancel"), onPress: saveAndClose }
  const actionsByNotice: Record<RecorderNotice, NoticeActions> = {
    failed: [cancelAction, { label: t("common.retry"), onPress: startRecording }],
    interrupted: [
      { label: t("common.done"), onPress: saveAndClose },
      { label: t("recorder.recordMore"), onPress: startRecording },
    ],
    permissionDenied: [cancelAction, { label: t("common.openSettings"), onPress: openSettings }],
    saveFailed: [
      { label: t("common.discard"), onPress: onDiscard },
      { label: t("common.retry"), onPress: saveAndClose },
    ],
  }
  const [secondaryAction, primaryAction] = actionsByNotice[notice]

  return (
    <SheetBody
      title={t("recorder.title")}
      titleAction={<TipsButton screenId="recorder" />}
      footer={
        <ButtonRow>
          <Button {...secondaryAction} variant="secondary" className="grow" />
          <Button {...primaryAction} className="grow" />
        </ButtonRow>
      }
    >
      <Card className="items-center gap-3 p-6">
        <IconTile {...NOTICE_APPEARANCES[notice]} size={52} isRound />
        <Text className="text-center">{message}</Text>
      </Card>
    </SheetBody>
  )
}
