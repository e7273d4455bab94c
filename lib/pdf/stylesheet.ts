/** In points. Only top margins are used: a bottom margin could spill onto a blank last page. */
export const TEXT_STYLES = {
  title: { fontSize: 28, lineHeight: 34, marginTop: 0 },
  heading: { fontSize: 16, lineHeight: 21, marginTop: 28 },
  details: { fontSize: 9.5, lineHeight: 14, marginTop: 3 },
  paragraph: { fontSize: 11.5, lineHeight: 18, marginTop: 10 },
  continuation: { fontSize: 11.5, lineHeight: 18, marginTop: 0 },
}

export type TextRole = keyof typeof TEXT_STYLES

export const IMAGE_MARGIN_TOP = 14

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([role, { fontSize, lineHeight, marginTop }]) =>
    `.${role} { font-size: ${fontSize}pt; line-height: ${lineHeight}pt; margin: ${marginTop}pt 0 0 }`,
)

/** System fonts cover every script and emoji, and the colors are for paper, whatever the theme. */
export function createStylesheet(pageMargin: number): string {
  return `@page { margin: ${pageMargin}pt }
html { color-scheme: only light; -webkit-text-size-adjust: 100% }
body { margin: 0; color: #1b1b20; font-family: -apple-system, Roboto, Helvetica, sans-serif }
h1, h2, p { white-space: pre-wrap; overflow-wrap: break-word; tab-size: 4; orphans: 2; widows: 2 }
h1, h2 { font-weight: 700; letter-spacing: -0.015em }
${TEXT_RULES.join("\n")}
.details { color: #62626e }
section, figure { break-inside: avoid }
figure { margin: ${IMAGE_MARGIN_TOP}pt 0 0 }
img { display: block; margin: 0 auto; border-radius: 6pt }`
}
