import FolderOpen from "lucide-react-native/icons/folder-open"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextInputInstance } from "react-native"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { mergeClassNames } from "@/components/ui/classNames"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { ListGroup } from "@/components/ui/ListGroup"
import { SheetBody } from "@/components/ui/SheetBody"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { Text } from "@/components/ui/Text"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import { findPasswordProblem } from "@/lib/backup/password"

import { PasswordField } from "./PasswordField"

interface BackupFormProps {
  isSubmitting: boolean
  onSubmit: (password: string | undefined) => void
}

export function BackupForm({ isSubmitting, onSubmit }: BackupFormProps) {
  const { t } = useTranslation()
  const confirmationRef = useRef<TextInputInstance>(null)
  const [fields, setFields] = useState<{ password: string; confirmation: string } | null>(null)
  const [isErrorVisible, setIsErrorVisible] = useState(false)
  const isSideBySide = useIsShortWindow()
  const fieldClassName = isSideBySide ? "flex-1" : undefined
  const problem = fields && findPasswordProblem(fields.password, fields.confirmation)
  const errorMessage = isErrorVisible && problem ? t(`backup.password.${problem}`) : null

  function changeFields(nextFields: typeof fields): void {
    setFields(nextFields)
    setIsErrorVisible(false)
  }

  function submitForm(): void {
    if (problem) setIsErrorVisible(true)
    else if (!isSubmitting) onSubmit(fields?.password)
  }

  return (
    <SheetBody
      title={t("backup.create.title")}
      titleAction={<TipsButton screenId="backup" />}
      hasUnsavedInput={Boolean(fields?.password)}
      footer={
        <Button
          icon={FolderOpen}
          label={t("backup.create.chooseDirectory")}
          // On two lines, the button would cover the error of the last field.
          maxFontScale={MAX_HEADER_FONT_SCALE}
          disabled={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <ListGroup>
        <SwitchRow
          title={t("backup.password.toggle")}
          subtitle={t(fields ? "backup.password.toggleOnHint" : "backup.password.toggleOffHint")}
          isOn={fields !== null}
          onChange={isOn => changeFields(isOn ? { password: "", confirmation: "" } : null)}
        />
      </ListGroup>
      {fields ? (
        <View className={mergeClassNames("gap-3", isSideBySide && "flex-row")}>
          <PasswordField
            className={fieldClassName}
            autoFocus
            label={t("backup.password.label")}
            errorMessage={problem === "mismatch" ? null : errorMessage}
            enterKeyHint="next"
            onChangeText={password => changeFields({ ...fields, password })}
            onSubmitEditing={() => confirmationRef.current?.focus()}
          />
          <PasswordField
            className={fieldClassName}
            ref={confirmationRef}
            label={t("backup.password.repeatLabel")}
            errorMessage={problem === "mismatch" ? errorMessage : null}
            onChangeText={confirmation => changeFields({ ...fields, confirmation })}
            onSubmitEditing={submitForm}
          />
        </View>
      ) : (
        <Text variant="label" color="secondary" className="px-1">
          {t("backup.create.directoryHint")}
        </Text>
      )}
    </SheetBody>
  )
}
