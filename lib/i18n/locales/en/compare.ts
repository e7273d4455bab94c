export const compare = {
  changeMemo: "{{title}}, choose another memo",
  chooseFirst: "Choose the first memo",
  chooseMemo: "Choose a memo",
  chooseSecond: "Choose the second memo",
  compareWith: "Compare with another memo",
  contentOf: "Content of {{title}}",
  emptyPaneHint: "Read and edit its text here.",
  hideKeyboard: "Hide keyboard",
  picker: {
    empty: "There is no memo to choose yet. Write one first.",
    noMatch: "Nothing to choose for this search. Try other words.",
    search: "Search memos",
    showMore: "Show more memos",
  },
  swap: "Swap the memos",
  tooManySelected: "Select one or two memos to compare.",
}

export const revisions = {
  emptyMessage: "When you change this memo, its text from before is kept here.",
  emptyTitle: "No earlier versions yet",
  limitHint:
    "Each version is the text as it was until that time. The last {{limit, number}} are kept.",
  restore: "Restore",
  restored: "Earlier version restored",
  showAll: "All versions",
  title: "Earlier versions",
}

export const compareErrors = {
  noTextToShare: "This memo has no text to share yet.",
}

export const compareTips = {
  compare: [
    {
      title: "Edit two memos at once",
      body: "Type in either one, or copy from one to the other. Each saves itself.",
    },
    {
      title: "Change a memo",
      body: "Tap its title to choose another. The memo on the other side isn’t offered.",
    },
    {
      title: "Arrange them",
      body: "Turn your phone to see them side by side. The arrows at the top swap them.",
    },
  ],
  revisions: [
    {
      title: "A slip is never final",
      body: "Sheaf keeps the text as it was before each time you edit, and before most of it is removed at once.",
    },
    {
      title: "Look before you restore",
      body: "Tap a version to read all of it. Restoring changes only the text, not the title or attachments.",
    },
    {
      title: "Change your mind",
      body: "The text that you replace becomes a version too, so you can go back to it.",
    },
  ],
}
