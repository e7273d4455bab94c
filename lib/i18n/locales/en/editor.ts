export const editor = {
  addReminder: "Add reminder",
  addTag: "Add tag",
  content: "Content",
  contentContinued_one: "The rest of the text continues in a second memo",
  contentContinued_other: "The rest of the text continues in {{count, number}} more memos",
  contentOverLimit:
    "This is past {{limit, number}} characters. Nothing is cut: when you leave, the rest continues in a second memo.",
  contentPlaceholders: {
    cycle: "Why does this habit matter to you?",
    diary: "How was your day?",
    finance: "Add details",
    general: "Start writing",
    idea: "What’s the idea?",
  },
  dateAndTime: "Date and time",
  deleteMemo: "Delete memo",
  habitPlaceholder: "Name your habit",
  menu: "Memo options",
  missingTitle: "Nothing to show",
  saveFailed: "Your latest text isn’t saved yet. {{reason}}",
  saveStatuses: { failed: "Not saved", saved: "Saved", saving: "Saving…" },
  shareText: "Share as text",
  tag: "Tag",
  title: "Title",
  toolbar: "Add to this memo",
  wordCount_one: "{{count, number}} word",
  wordCount_other: "{{count, number}} words",
}

export const editorTips = {
  editor: [
    {
      title: "It saves itself",
      body: "Your text is saved a second after you stop typing, and whenever you leave.",
    },
    {
      title: "Put it on the right day",
      body: "Tap the date to change it. A memo keeps its day and time when you travel.",
    },
    {
      title: "Add what belongs to it",
      body: "The toolbar adds photos, drawings, recordings, files, amounts and reminders.",
    },
    {
      title: "Find it again",
      body: "Add tags, or tap the pin to keep the memo at the top of the list.",
    },
  ],
}
