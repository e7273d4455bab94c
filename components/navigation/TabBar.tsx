import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { useAtomValue } from "jotai"
import ChartColumn from "lucide-react-native/icons/chart-column"
import CircleCheckBig from "lucide-react-native/icons/circle-check-big"
import LayoutGrid from "lucide-react-native/icons/layout-grid"
import NotebookText from "lucide-react-native/icons/notebook-text"
import { useTranslation } from "react-i18next"

import { NewMemoButton } from "@/components/templates/NewMemoButton"
import { BottomBar, BottomBarItem } from "@/components/ui/BottomBar"
import type { IconComponent } from "@/components/ui/Icon"
import { newMemoDateAtom } from "@/lib/calendar/calendarState"
import { isSelectionModeAtom } from "@/lib/memos/selectionState"

import type { TabParams } from "./routes"

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Memos: NotebookText,
  Money: ChartColumn,
  Habits: CircleCheckBig,
  More: LayoutGrid,
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation()
  const newMemoDate = useAtomValue(newMemoDateAtom)
  // Selection mode shows its own bar.
  if (useAtomValue(isSelectionModeAtom)) return null

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParams
    const isSelected = index === state.index
    return (
      <BottomBarItem
        key={route.key}
        icon={TAB_ICONS[name]}
        label={t(`common.tabs.${name}`)}
        color={isSelected ? "foreground" : "secondary"}
        isSelected={isSelected}
        onPress={() => {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
          if (!isSelected) navigation.navigate(name)
        }}
      />
    )
  })
  const isMemosTab = state.routes[state.index]?.name === "Memos"
  const middleIndex = tabs.length / 2

  return (
    <BottomBar>
      {tabs.slice(0, middleIndex)}
      <NewMemoButton eventDate={isMemosTab ? newMemoDate : undefined} />
      {tabs.slice(middleIndex)}
    </BottomBar>
  )
}
