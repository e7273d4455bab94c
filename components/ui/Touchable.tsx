import { Pressable, type PressableProps } from "react-native"

import { mergeClassNames } from "./classNames"

export type TouchableProps = PressableProps

/** The base of everything tappable: it has a role, a pressed state and a disabled state. */
export function Touchable({ className, role = "button", ...props }: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      className={mergeClassNames(props.disabled ? "opacity-40" : "active:opacity-60", className)}
    />
  )
}
