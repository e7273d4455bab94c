import { useState } from "react"
import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/lib/errors/errorMessage"

import { Button } from "./Button"
import { SheetBody } from "./SheetBody"
import { TextField } from "./TextField"

interface NameFormProps {
  title: string
  label: string
  submitLabel: string
  characterLimit: number
  initialName?: string
  /** The write that `onSubmit` starts. Its error shows beside the field until the next edit. */
  mutation?: { error: Error | null; isPending: boolean; reset: () => void }
  onSubmit: (name: string) => void
}

/** The body of a sheet that asks for one short text. */
export function NameForm({
  title,
  submitLabel,
  initialName = "",
  mutation,
  onSubmit,
  ...fieldProps
}: NameFormProps) {
  const { t } = useTranslation()
  const [name, setName] = useState(initialName)
  return (
    <SheetBody
      title={title}
      hasUnsavedInput={name !== initialName}
      footer={
        <Button label={submitLabel} disabled={mutation?.isPending} onPress={() => onSubmit(name)} />
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        initialText={initialName}
        errorMessage={mutation?.error && getErrorMessage(mutation.error, t)}
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => onSubmit(name)}
        onChangeText={text => {
          setName(text)
          if (mutation?.error) mutation.reset()
        }}
      />
    </SheetBody>
  )
}
