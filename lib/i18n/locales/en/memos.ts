export const memos = {
  attachmentCount_one: "{{count, number}} attachment",
  attachmentCount_other: "{{count, number}} attachments",
  captureActions: { photo: "Photo", receipt: "Receipt", voice: "Voice" },
  createMemo: "Create a memo",
  defaultTemplate: "Default",
  deleteMessage: "This can’t be undone.",
  deleteMessageWithItems: "This also deletes {{items}}. It can’t be undone.",
  deleteTitle_one: "Delete this memo?",
  deleteTitle_other: "Delete {{count, number}} memos?",
  deleted_one: "Memo deleted",
  deleted_other: "{{count, number}} memos deleted",
  emptyMessage: "Keep ideas, days, photos and spending together. No account needed.",
  emptyTitle: "No memos yet",
  memoCount_one: "{{count, number}} memo",
  memoCount_other: "{{count, number}} memos",
  moneyEntryCount_one: "{{count, number}} amount",
  moneyEntryCount_other: "{{count, number}} amounts",
  newMemo: "New memo",
  pin: "Pin",
  pinned: "Pinned",
  scheduleCount_one: "{{count, number}} reminder",
  scheduleCount_other: "{{count, number}} reminders",
  templates: {
    cycle: { name: "Cycle", shortName: "Cycle", description: "A habit with a repeating reminder" },
    diary: { name: "Diary", shortName: "Diary", description: "Today, in your own words" },
    finance: { name: "Income/Expense", shortName: "Money", description: "Money in or out" },
    general: { name: "General", shortName: "General", description: "Anything worth keeping" },
    idea: { name: "Idea", shortName: "Idea", description: "Catch it before it goes" },
  },
  unpin: "Unpin",
  view: "View",
  views: { calendar: "Calendar", list: "List", map: "Map" },
}

export const selection = {
  pinned_one: "Pinned {{count, number}} memo",
  pinned_other: "Pinned {{count, number}} memos",
  select: "Select",
  selectAll: "Select all",
  selectNone: "Select none",
  selectedCount_one: "{{count, number}} selected",
  selectedCount_other: "{{count, number}} selected",
  tagAdded_one: "Added {{name}} to {{count, number}} memo",
  tagAdded_other: "Added {{name}} to {{count, number}} memos",
  tagRemoved_one: "Removed {{name}} from {{count, number}} memo",
  tagRemoved_other: "Removed {{name}} from {{count, number}} memos",
  unpinned_one: "Unpinned {{count, number}} memo",
  unpinned_other: "Unpinned {{count, number}} memos",
}

export const memoTips = {
  list: [
    {
      title: "Write something down",
      body: "Tap + and pick a template. Hold + to start your default template at once.",
    },
    {
      title: "Keep it on top",
      body: "Pinned memos lead the list. The rest follow by date, newest first.",
    },
    {
      title: "Narrow the list",
      body: "Search for words, or filter by tag, date, template or amount. Tap a dark pill to take that filter off.",
    },
    {
      title: "Change many at once",
      body: "Hold a memo, or tap Select, to tag, pin or delete several.",
    },
  ],
  selection: [
    {
      title: "Pick your memos",
      body: "Tap a memo to add or remove it. Select all takes every memo that the filter shows, even those further down.",
    },
    {
      title: "Tag them together",
      body: "A dash means that only some of them have the tag. Only the tags you tap are changed.",
    },
    { title: "Change your mind", body: "Tag and pin changes offer Undo. Deleting is permanent." },
  ],
  templatePicker: [
    {
      title: "A template is a head start",
      body: "Diary is titled with the date, Income/Expense opens the keypad, and Cycle repeats daily at 8:00. Any memo can hold anything.",
    },
    {
      title: "Skip this step",
      body: "Hold + to start your default template. You can choose it in Settings.",
    },
    { title: "No clutter", body: "A new memo that you leave empty isn’t kept." },
  ],
}
