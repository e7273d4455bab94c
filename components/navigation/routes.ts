import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

export type TabParams = {
  Memos: undefined
  More: undefined
}

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  /** `isNew` opens the memo ready to type. */
  Editor: { memoKey: number; isNew?: boolean }
  Search: undefined
  Tags: undefined
  Settings: undefined
  About: undefined
  Licenses: undefined
}

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>

/** Has only the methods that also work inside a sheet, which belongs to no screen. */
export function useRootNavigation(): Pick<
  NativeStackNavigationProp<RootStackParams>,
  "navigate" | "goBack" | "dispatch"
> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>()
}
