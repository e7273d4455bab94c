import type { ComponentProps } from "react"

import { TextField } from "@/components/ui/TextField"

export function PasswordField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      submitBehavior="submit"
      {...props}
    />
  )
}
