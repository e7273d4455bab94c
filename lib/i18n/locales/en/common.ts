export const common = {
  appName: "Sheaf",
  back: "Back",
  cancel: "Cancel",
  clearText: "Clear text",
  close: "Close",
  dateAndTime: "{{date}}, {{time}}",
  delete: "Delete",
  discard: "Discard",
  discardTitle: "Discard what you entered?",
  discardMessage: "It hasn’t been saved yet.",
  done: "Done",
  gotIt: "Got it",
  keepEditing: "Keep editing",
  listEnd: "{{items}} and {{lastItem}}",
  listSeparator: ", ",
  loadFailed: "This couldn’t be loaded",
  loading: "Loading",
  openSettings: "Open settings",
  remove: "Remove",
  retry: "Retry",
  save: "Save",
  share: "Share",
  tabs: { Memos: "Memos", Money: "Money", Habits: "Habits", More: "More" },
  tips: "Tips",
  today: "Today",
  tomorrow: "Tomorrow",
  undo: "Undo",
  yesterday: "Yesterday",
}

export const failures = {
  details: "Details: {{details}}",
  newerSchema: {
    title: "Update Sheaf to continue",
    message:
      "Your memos were saved by a newer version of Sheaf. Nothing has been changed. Install the latest version to open them.",
  },
  openFailed: {
    title: "Sheaf couldn’t open your memos",
    message:
      "Nothing has been changed or deleted. Free up some storage or restart your phone, then try again. Don’t uninstall Sheaf: that would erase your memos.",
  },
  renderFailed: {
    title: "Something went wrong",
    message: "Sheaf couldn’t show this screen. Your memos are still on this phone.",
  },
}

export const commonErrors = {
  deviceTimeout: "Your phone took too long to respond. Please try again.",
  memoNotFound: "This memo has been deleted.",
  storageFull: "Your phone’s storage is full. Free up some space and try again.",
  textTooLong: "Use at most {{limit, number}} characters.",
  unexpected: "Something went wrong. Please try again.",
}
