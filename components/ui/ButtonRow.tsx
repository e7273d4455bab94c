import { View, type ViewProps } from "react-native"

import { mergeClassNames } from "./classNames"

/** Stacks its buttons when their labels do not fit in one row. Give each a `grow` class. */
export function ButtonRow({ className, ...props }: ViewProps) {
  return <View {...props} className={mergeClassNames("flex-row flex-wrap gap-2", className)} />
}
