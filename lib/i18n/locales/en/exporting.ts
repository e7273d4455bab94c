export const exporting = {
  csv: {
    action_one: "Export {{count, number}} amount",
    action_other: "Export {{count, number}} amounts",
    description: "A CSV file for Excel, Numbers or Google Sheets.",
    empty: "No amounts to export",
    title: "Amounts as a spreadsheet",
  },
  failed: "Nothing was exported",
  hint: "An export is for reading in other apps. To move to a new phone, make a backup: it also keeps reminders, habits and earlier versions.",
  markdown: {
    action_one: "Export {{count, number}} memo",
    action_other: "Export {{count, number}} memos",
    description: "A ZIP with a text file for each memo, and its attachments.",
    empty: "No memos to export",
    title: "Memos as Markdown",
  },
  progress: "Exporting",
  ready: "Your export is ready",
  save: "Save to a folder",
  saved: "Export saved",
  scope: {
    all: "Everything",
    allHint: "Use the filter to export only a part.",
    filtered: "Only what matches the filter",
    filteredHint: "Remove the filters to export everything.",
  },
  title: "Export",
}

export const exportErrors = {
  exportEmpty: "There’s nothing to export. Change the filter and try again.",
}

export const exportTips = {
  export: [
    {
      title: "Export a part",
      body: "Filter by tag, template or dates first, such as one trip or one tax year.",
    },
    {
      title: "Markdown opens anywhere",
      body: "Unzip the file and open the folder in any text editor or Markdown app.",
    },
    {
      title: "Adding up amounts",
      body: "Expenses are negative and income is positive. Sum each currency on its own.",
    },
  ],
}
