import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native"
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack"

import type { EntryScope } from "@/lib/statistics/entryScope"

/** What a shortcut in the Template Picker starts once the new memo is open. */
export type CaptureAction = "photo" | "voice" | "receipt"

export type TabParams = {
  Memos: undefined
  Money: undefined
  Habits: undefined
  More: undefined
}

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  /** `isNew` opens the memo ready to type. */
  Editor: { memoKey: number; isNew?: boolean; captureAction?: CaptureAction }
  Viewer: { memoKey: number; attachmentId: string }
  Drawing: { memoKey: number }
  LocationPicker: { memoKey: number }
  MoneyEntries: EntryScope
  Budgets: undefined
  Compare: { memoKeys: number[] }
  PdfBuilder: { memoKeys: number[] }
  PdfPreview: { uri: string }
  Backup: undefined
  Export: undefined
  Storage: undefined
  Import: undefined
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
