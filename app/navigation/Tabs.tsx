import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"

import type { TabParams } from "@/components/navigation/routes"
import { TabBar } from "@/components/navigation/TabBar"

import { renderScreenLayout } from "./ScreenLayout"
import { HabitsScreen } from "../screens/HabitsScreen"
import { MemosScreen } from "../screens/MemosScreen"
import { MoneyScreen } from "../screens/MoneyScreen"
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
      <Tab.Screen name="Money" component={MoneyScreen} />
      <Tab.Screen name="Habits" component={HabitsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  )
}
