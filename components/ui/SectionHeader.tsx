import { View } from "react-native"

import { mergeClassNames } from "./classNames"
import { Text } from "./Text"

interface SectionHeaderProps {
  title: string
  detail?: string
  className?: string
}

export function SectionHeader({ title, detail, className }: SectionHeaderProps) {
  return (
    <View
      className={mergeClassNames(
        "flex-row flex-wrap justify-between gap-x-3 px-1 pt-4 pb-2",
        className,
      )}
    >
      <Text role="heading" variant="label" weight="semibold" className="shrink">
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="secondary" className="shrink">
          {detail}
        </Text>
      ) : null}
    </View>
  )
}
