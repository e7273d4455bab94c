import type { ReactNode } from "react"
import { View } from "react-native"

import { mergeClassNames } from "./classNames"
import { Touchable, type TouchableProps } from "./Touchable"

const EDGE_HEIGHT = 4

interface RaisedTouchableProps extends TouchableProps {
  faceClassName: string
  children: ReactNode
}

/** The brand-colored surface of a screen's main action. It stands on an edge and presses flat. */
export function RaisedTouchable({
  faceClassName,
  className,
  children,
  ...props
}: RaisedTouchableProps) {
  return (
    <Touchable
      {...props}
      className={mergeClassNames(!props.disabled && "active:opacity-100", className)}
    >
      {({ pressed }) => (
        <>
          <View
            className="absolute inset-0 rounded-control bg-brand-edge"
            style={{ top: EDGE_HEIGHT }}
          />
          <View
            className={mergeClassNames("grow rounded-control bg-brand", faceClassName)}
            style={{
              marginBottom: EDGE_HEIGHT,
              transform: [{ translateY: pressed ? EDGE_HEIGHT : 0 }],
            }}
          >
            {children}
          </View>
        </>
      )}
    </Touchable>
  )
}
