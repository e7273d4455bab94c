import { useEffect, useRef, type RefObject } from "react"
import type { ScrollViewInstance, ScrollViewProps } from "react-native"

type PageScrollProps = Pick<ScrollViewProps, "onContentSizeChange" | "onScroll"> & {
  ref: RefObject<ScrollViewInstance | null>
}

/** Returns props that keep a paging scroll view and `index` in sync, also across a rotation. */
export function usePageScroll(
  index: number,
  pageWidth: number,
  onChangeIndex: (index: number) => void,
): PageScrollProps {
  const scrollRef = useRef<ScrollViewInstance>(null)
  const scrolledIndexRef = useRef(index)
  /** The viewport width at which the offset last pointed at the current page. */
  const alignedWidthRef = useRef(pageWidth)

  useEffect(() => {
    if (scrolledIndexRef.current === index) return
    scrolledIndexRef.current = index
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated: false })
  }, [index, pageWidth])

  return {
    ref: scrollRef,
    onContentSizeChange: () =>
      scrollRef.current?.scrollTo({ x: index * pageWidth, animated: false }),
    onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
      const scrolledIndex = Math.round(contentOffset.x / layoutMeasurement.width)
      if (scrolledIndex === scrolledIndexRef.current) {
        alignedWidthRef.current = layoutMeasurement.width
        return
      }
      // After a resize, the stale offset points at another page until it is realigned.
      if (Math.abs(layoutMeasurement.width - alignedWidthRef.current) > 1) return
      scrolledIndexRef.current = scrolledIndex
      onChangeIndex(scrolledIndex)
    },
  }
}
