import { createNativeStackNavigator } from "@react-navigation/native-stack"

import type { RootStackParams } from "@/components/navigation/routes"

import { renderScreenLayout } from "./ScreenFocusProvider"
import { Tabs } from "./Tabs"
import { AboutScreen } from "../screens/AboutScreen"
import { EditorScreen } from "../screens/EditorScreen"
import { LicensesScreen } from "../screens/LicensesScreen"
import { SearchScreen } from "../screens/SearchScreen"
import { SettingsScreen } from "../screens/SettingsScreen"
import { TagsScreen } from "../screens/TagsScreen"

const Stack = createNativeStackNavigator<RootStackParams>()

// No screen uses a modal presentation: on iOS it would cover sheets, dialogs and toasts.
export function RootStack() {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Search" component={SearchScreen} options={{ animation: "fade" }} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  )
}
