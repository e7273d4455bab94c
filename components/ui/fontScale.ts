/** A header does not scroll, so larger text in it would leave too little height for the content. */
export const MAX_HEADER_FONT_SCALE = 1.4
