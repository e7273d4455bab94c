export const filter = {
  allMemos: "All memos",
  anyDate: "Any date",
  clearFilter: "Clear search and filters",
  dateRange: "{{start}} – {{end}}",
  dates: "Dates",
  endDate: "Until",
  fromDate: "From {{date}}",
  hasAmount: "Has amount",
  hasAnAmount: "Has an amount",
  noResultsMessage: "Try fewer words, or take a filter off.",
  noResultsTitle: "No memos match",
  passagePrefixes: {
    moneyText: "In an amount: ",
    placeLabel: "Place: ",
    recognizedText: "In a photo: ",
  },
  presets: {
    anyTime: "Any time",
    last7Days: "Last 7 days",
    last30Days: "Last 30 days",
    thisMonth: "This month",
    thisYear: "This year",
  },
  removePill: "Remove filter: {{label}}",
  reset: "Reset",
  results: "Results",
  search: "Search",
  showMemos_one: "Show {{count, number}} memo",
  showMemos_other: "Show {{count, number}} memos",
  startDate: "From",
  template: "Template",
  title: "Filter",
  untilDate: "Until {{date}}",
}

export const filterTips = {
  filter: [
    {
      title: "A tag includes the tags inside it",
      body: "Checking Travel also finds memos tagged Travel › Japan.",
    },
    {
      title: "Combine filters",
      body: "A memo needs just one of the checked tags, and must also fit the templates, dates and amount that you set.",
    },
    {
      title: "It stays until you take it off",
      body: "The filter shows as dark pills. Tap one to remove it. Sheaf always starts without a filter.",
    },
  ],
  search: [
    {
      title: "Type any part of a word",
      body: "Capitals and accents don’t matter, in any language. With several words, a memo must contain them all.",
    },
    {
      title: "More than your text",
      body: "Search also looks at places, the categories and notes of amounts, and text in photos.",
    },
    {
      title: "Narrow it down",
      body: "Use the chips under the field. Your search stays on as a filter when you go back.",
    },
  ],
}
