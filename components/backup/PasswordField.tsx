import type { ComponentProps } from "react"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"

export function PasswordField(props: ComponentProps<typeof TextField>) {
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="label" weight="semibold" className="px-1">
        {props.label}
      </Text>
      <TextField
        secureTextEntry
        placeholder=""
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        {...props}
      />
    </View>
  )
}
