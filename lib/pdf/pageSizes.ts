/** In points. */
export const PAGE_DIMENSIONS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
}

export const PAGE_MARGIN = 60

export type PageSize = keyof typeof PAGE_DIMENSIONS

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ")

export function getDefaultPageSize(regionCode: string | null): PageSize {
  return LETTER_REGION_CODES.includes(regionCode ?? "") ? "letter" : "a4"
}
