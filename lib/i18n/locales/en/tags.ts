export const tags = {
  addChild: "Add a tag inside",
  collapse: "Collapse {{name}}",
  create: "Create",
  createNamed: "Create “{{name}}”",
  createTag: "Create a tag",
  deleteMessage: "Its memos stay. They only lose this tag.",
  deleteMessageWithChildren:
    "Its memos stay, and only lose this tag. The tags inside it move up one level, and merge with any tag there that has the same name.",
  deleteTitle: "Delete “{{name}}”?",
  emptyMessage: "Tags group your memos, and can sit inside each other, like Travel › Japan.",
  emptyTitle: "No tags yet",
  expand: "Expand {{name}}",
  findOrCreate: "Find or create a tag",
  firstTagHint:
    "Type a name to create your first tag. A slash puts one tag inside another, as in Travel/Japan.",
  move: "Move",
  moveTitle: "Move “{{name}}” under",
  name: "Tag name",
  nestingHint: "A slash puts one tag inside another, as in Travel/Japan.",
  newChildTag: "New tag in “{{name}}”",
  newTag: "New tag",
  rename: "Rename",
  renameTitle: "Rename tag",
  showMemos: "Show memos",
  title: "Tags",
  topLevel: "Top level",
}

export const tagErrors = {
  tagCycle: "A tag can’t be moved under itself or a tag inside it.",
  tagNameDuplicate: "There is already a tag named “{{name}}” there.",
  tagNameEmpty: "Enter a name for the tag.",
  tagNotFound: "This tag has been deleted.",
  tagTooDeep: "Tags can be at most {{limit, number}} levels deep.",
}

export const tagTips = {
  tagPicker: [
    {
      title: "Tap to add or remove",
      body: "Each change is saved at once. A memo can have as many tags as you like.",
    },
    {
      title: "Create as you go",
      body: "Type a new name and tap Create. Travel/Japan makes Japan inside Travel.",
    },
    {
      title: "The most exact tag is enough",
      body: "A memo tagged Japan is also found under Travel.",
    },
  ],
  tags: [
    {
      title: "Tap a tag",
      body: "See its memos, rename it, move it, or add a tag inside it, up to five levels deep.",
    },
    {
      title: "What the numbers count",
      body: "Each shows the memos with that tag or any tag inside it.",
    },
    {
      title: "Deleting keeps your memos",
      body: "They only lose the tag. Tags inside it move up one level.",
    },
  ],
}
