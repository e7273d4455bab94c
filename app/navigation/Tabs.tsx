import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"

import type { TabParams } from "@/components/navigation/routes"
import { TabBar } from "@/components/navigation/TabBar"

import { renderScreenLayout } from "./ScreenFocusProvider"
import { MemosScreen } from "../screens/MemosScreen"
import { MoreScreen } from "../screens/MoreScreen"

const Tab = createBottomTabNavigator<TabParams>()

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Memos" component={MemosScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  )
}
