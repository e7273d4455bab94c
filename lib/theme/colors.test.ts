import { expect, it } from "vitest"

import { COLORS_BY_SCHEME } from "./colors"

it("keeps colors.css equal to the tokens", async () => {
  const variants = Object.entries(COLORS_BY_SCHEME).flatMap(([scheme, colors]) => [
    `    @variant ${scheme} {`,
    ...Object.entries(colors).map(([token, color]) => `      --color-${token}: ${color};`),
    "    }",
  ])
  const header = "/* Generated from colors.ts by `npm run generate:theme`. */"
  const stylesheet = [header, "@layer theme {", "  :root {", ...variants, "  }", "}", ""].join("\n")

  await expect(stylesheet).toMatchFileSnapshot("./colors.css")
})
