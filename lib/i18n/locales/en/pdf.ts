export const pdf = {
  chooseMemos: "Choose memos",
  chosenCount_one: "{{count, number}} chosen",
  chosenCount_other: "{{count, number}} chosen",
  createAndShare: "Create and share",
  creating: "Creating your PDF",
  discardMessage: "Its title and order won’t be kept. Your memos stay as they are.",
  discardTitle: "Discard this PDF?",
  drawing: "Drawing",
  emptyTitle: "Nothing in this PDF yet",
  heading: "Heading",
  memos: "Memos",
  monthRange: "{{start}} – {{end}}",
  moved: "Moved to position {{position, number}} of {{total, number}}",
  moveDown: "Move down",
  moveToStart: "Move to the top",
  moveUp: "Move up",
  noneChosen: "None chosen",
  order: "Order",
  orderHint: "Drag to arrange",
  pageSize: "Page size",
  pageSizes: { a4: "A4", letter: "Letter" },
  photo: "Photo",
  preview: "Preview",
  removeBlock: "Remove: {{title}}",
  removed: "Removed from this PDF",
  shortName: "PDF",
  showMore_one: "Show more ({{count, number}} part follows)",
  showMore_other: "Show more ({{count, number}} parts follow)",
  tooManyMemos: "A PDF holds up to {{limit, number}} memos. Choose fewer.",
  untitled: "Untitled",
}

export const pdfErrors = {
  pdfEmpty: "Choose a memo first. Its title, text and pictures go into the PDF.",
  pdfImagesTooLarge:
    "A PDF holds up to {{limit, number}} MB of pictures, and these take {{value, number}} MB. Remove some, or make two PDFs.",
  pdfImageUnreadable:
    "A picture in “{{title}}” can’t be read. Remove it from this PDF and try again.",
  pdfTextTooLong:
    "A PDF holds up to {{limit, number}} characters, and this one has {{value, number}}. Choose fewer memos.",
  pdfTimeout: "Creating the PDF took too long. Try again, or remove some pictures.",
  pdfTooManyImages:
    "A PDF holds up to {{limit, number}} pictures, and this one has {{value, number}}. Remove some, or make two PDFs.",
  pdfWriteFailed:
    "The PDF couldn’t be saved. Check that your phone has free storage, then try again.",
}

export const pdfTips = {
  pdfBuilder: [
    {
      title: "Choose the memos",
      body: "Each adds its heading, paragraphs, photos and drawings. For many at once, select them in the list and tap PDF.",
    },
    {
      title: "Put it in order",
      body: "Drag a part by the dots at its side. The minus leaves it out of the PDF; the memo itself never changes.",
    },
    {
      title: "Bring a part back",
      body: "Tap Undo, or uncheck its memo and check it again.",
    },
    {
      title: "Look, then share",
      body: "Preview shows the finished pages. The file is named after the title.",
    },
  ],
  pdfPreview: [
    { title: "This is the finished file", body: "Scroll through the pages, and pinch to zoom." },
    { title: "Send, save or print", body: "Tap Share and choose where the PDF goes." },
    { title: "Change something", body: "Go back: the title and order are as you left them." },
  ],
}
