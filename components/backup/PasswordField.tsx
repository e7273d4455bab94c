import type { ComponentProps } from "react"
import { View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { TextField } from "@/components/ui/TextField"

export function PasswordField({ className, ...props }: ComponentProps<typeof TextField>) {
  return (
    <View className={mergeClassNames("gap-1.5", className)}>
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
