import { Text, type TextProps } from "@/components/ui/Text"
import { splitByMatches } from "@/lib/search/highlighting"

interface HighlightedTextProps extends Omit<TextProps, "children"> {
  /** Shown before `text`, and never highlighted. */
  prefix?: string
  text: string
  /** Normalized search terms. */
  terms: string[]
}

export function HighlightedText({ prefix, text, terms, ...props }: HighlightedTextProps) {
  if (terms.length === 0) return <Text {...props}>{text}</Text>
  return (
    <Text {...props}>
      {prefix}
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            variant={props.variant}
            weight="semibold"
            color="brand-text"
            className="bg-brand-tint"
          >
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  )
}
