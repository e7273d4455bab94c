import { createElement, Fragment, type ReactNode } from "react"
import { vi } from "vitest"

interface GridProps {
  data: unknown[]
  renderItem: (info: { item: unknown; index: number }) => ReactNode
}

// The library throws on import here. A test simulates a drag by firing "dragEnd" on an item.
vi.mock("react-native-sortables", () => {
  const Container = (props: object) => createElement("View", props)
  const Grid = ({ data, renderItem, ...props }: GridProps) =>
    createElement(
      "View",
      props,
      data.map((item, index) =>
        createElement(Fragment, { key: index }, renderItem({ item, index })),
      ),
    )
  return { default: { Flex: Container, Grid, Handle: Container } }
})
