import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { SheetBody } from "@/components/ui/SheetBody"
import { unlockBackup, type BackupArchive, type UnlockedBackup } from "@/lib/backup/backupArchive"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { useJob } from "@/lib/jobs/useJob"
import { useServices } from "@/lib/services/servicesContext"

import { PasswordField } from "./PasswordField"

interface UnlockFormProps {
  archive: BackupArchive
  onUnlocked: (backup: UnlockedBackup) => void
}

export function UnlockForm({ archive, onUnlocked }: UnlockFormProps) {
  const { t } = useTranslation()
  const services = useServices()
  const [password, setPassword] = useState("")
  const job = useJob((text: string) => unlockBackup(services, archive, text), {
    onSuccess: onUnlocked,
    hasInlineError: true,
  })

  function submitForm(): void {
    if (password !== "") job.startJob(password)
  }

  return (
    <SheetBody
      title={t("backup.password.unlockTitle")}
      footer={
        <Button
          label={t("backup.password.unlock")}
          disabled={password === "" || job.isRunning}
          onPress={submitForm}
        />
      }
    >
      <PasswordField
        autoFocus
        label={t("backup.password.label")}
        errorMessage={job.error && getErrorMessage(job.error, t)}
        onSubmitEditing={submitForm}
        onChangeText={text => {
          setPassword(text)
          if (job.error) job.clearError()
        }}
      />
    </SheetBody>
  )
}
