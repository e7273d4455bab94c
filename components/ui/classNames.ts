import { clsx, type ClassValue } from "clsx"
import { extendTailwindMerge } from "tailwind-merge"

// Without these names, tailwind-merge takes a text size for a color and drops one of the two.
const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: {
      text: ["display", "title", "heading", "body", "label", "caption"],
      radius: ["badge", "control", "card", "sheet"],
      container: ["readable"],
    },
  },
})

export function mergeClassNames(...values: ClassValue[]): string {
  return mergeTailwindClasses(clsx(values))
}
