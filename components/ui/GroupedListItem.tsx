import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"

import { Card } from "./Card"
import { mergeClassNames } from "./classNames"
import { Divider } from "./Divider"
import { ICON_ROW_INSET } from "./ListGroup"

interface GroupedListItemProps extends PropsWithChildren {
  /** Shown above the first item of a group. */
  header?: ReactNode
  dividerInset?: number
  isFirstInGroup: boolean
  isLastInGroup: boolean
}

/** One recycled row of a virtualized list, drawn as its part of a `ListGroup`. */
export function GroupedListItem({
  header,
  dividerInset = ICON_ROW_INSET,
  isFirstInGroup,
  isLastInGroup,
  children,
}: GroupedListItemProps) {
  return (
    <View className="px-4">
      {isFirstInGroup && header}
      <Card
        className={mergeClassNames(
          "rounded-none",
          isFirstInGroup && "rounded-t-card",
          isLastInGroup && "rounded-b-card",
        )}
      >
        {children}
        {!isLastInGroup && (
          <View className="absolute inset-x-0 bottom-0">
            <Divider inset={dividerInset} />
          </View>
        )}
      </Card>
    </View>
  )
}
