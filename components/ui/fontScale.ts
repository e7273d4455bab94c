/** A header does not scroll, so larger text in it would leave too little height for the content. */
export const MAX_HEADER_FONT_SCALE = 1.4
/** As on both platforms, text that is already large grows less than body text. */
export const MAX_TITLE_FONT_SCALE = 1.6
