import { Children, Fragment, isValidElement, type ReactNode } from "react"
import type { ViewProps } from "react-native"

import { Card } from "./Card"
import { Divider } from "./Divider"

/** The inset that aligns a divider with the text of a row that starts with an `IconTile`. */
export const ICON_ROW_INSET = 62

interface ListGroupProps extends ViewProps {
  children: ReactNode
  hasIconRows?: boolean
}

/** A card that draws a divider between its children. */
export function ListGroup({ children, hasIconRows, ...props }: ListGroupProps) {
  return (
    <Card {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={hasIconRows ? ICON_ROW_INSET : undefined} />}
            {row}
          </Fragment>
        ))}
    </Card>
  )
}
