import { Dimensions, type TextProps } from "react-native"

import { TEXT_VARIANT_CLASS_NAMES } from "@/components/ui/Text"

const SCALE_PROPERTY = "--font-scale"

interface ReactFiber {
  return: ReactFiber | null
  memoizedProps: TextProps | null
}

/** react-native-web does not forward these props to the DOM, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"))
  for (let fiber = fiberEntry?.[1] as ReactFiber | null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier
  }
  return Infinity
}

function createScaleRules(): string {
  const variantRules = Object.keys(TEXT_VARIANT_CLASS_NAMES).map(
    variant => `.text-${variant} {
      font-size: calc(var(--text-${variant}) * var(${SCALE_PROPERTY}));
      line-height: calc(var(--text-${variant}--line-height) * var(${SCALE_PROPERTY}));
    }`,
  )
  return `input { font-size: calc(16px * var(${SCALE_PROPERTY})) } ${variantRules.join("\n")}`
}

/** Simulates the phone's text size setting, which a browser does not have. */
export function applyFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions)
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale })

  const style = Object.assign(document.createElement("style"), { textContent: createScaleRules() })
  document.head.append(style)
  document.body.style.setProperty(SCALE_PROPERTY, String(fontScale))

  new MutationObserver(() => {
    const selector = `.font-sans:not([style*="${SCALE_PROPERTY}"])`
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const elementScale = Math.min(fontScale, getMaxFontScale(element))
      element.style.setProperty(SCALE_PROPERTY, String(elementScale))
    }
  }).observe(document.body, { childList: true, subtree: true })
}
