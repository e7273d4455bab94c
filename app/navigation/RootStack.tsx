import { createNativeStackNavigator } from "@react-navigation/native-stack"

import type { RootStackParams } from "@/components/navigation/routes"

import { renderScreenLayout } from "./ScreenLayout"
import { Tabs } from "./Tabs"
import { AboutScreen } from "../screens/AboutScreen"
import { BackupScreen } from "../screens/BackupScreen"
import { BudgetsScreen } from "../screens/BudgetsScreen"
import { CompareScreen } from "../screens/CompareScreen"
import { DrawingScreen } from "../screens/DrawingScreen"
import { EditorScreen } from "../screens/EditorScreen"
import { ExportScreen } from "../screens/ExportScreen"
import { ImportScreen } from "../screens/ImportScreen"
import { LicensesScreen } from "../screens/LicensesScreen"
import { LocationPickerScreen } from "../screens/LocationPickerScreen"
import { MoneyEntriesScreen } from "../screens/MoneyEntriesScreen"
import { PdfBuilderScreen } from "../screens/PdfBuilderScreen"
import { PdfPreviewScreen } from "../screens/PdfPreviewScreen"
import { SearchScreen } from "../screens/SearchScreen"
import { SettingsScreen } from "../screens/SettingsScreen"
import { StorageScreen } from "../screens/StorageScreen"
import { TagsScreen } from "../screens/TagsScreen"
import { ViewerScreen } from "../screens/ViewerScreen"

const Stack = createNativeStackNavigator<RootStackParams>()

// No screen uses a modal presentation: on iOS it would cover sheets, dialogs and toasts.
export function RootStack() {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: "fade" }} />
      <Stack.Screen
        name="Viewer"
        component={ViewerScreen}
        options={{ animation: "fade", gestureEnabled: false }}
      />
      <Stack.Screen
        name="Drawing"
        component={DrawingScreen}
        options={{ animation: "slide_from_bottom", gestureEnabled: false }}
      />
      <Stack.Screen
        name="LocationPicker"
        component={LocationPickerScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="MoneyEntries" component={MoneyEntriesScreen} />
      <Stack.Screen name="Budgets" component={BudgetsScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="PdfBuilder" component={PdfBuilderScreen} />
      <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Storage" component={StorageScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  )
}
