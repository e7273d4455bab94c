export const calendar = {
  dayLabel_one: "{{date}}, {{count, number}} memo",
  dayLabel_other: "{{date}}, {{count, number}} memos",
  dayNet: "Net on {{date}}: {{amount}}",
  newMemoOnDate: "New memo on {{date}}",
  noMatches: "No matching memos",
  noMatchesInPeriod: {
    month: "No memos match in this month.",
    week: "No memos match in this week.",
  },
  noMemos: "No memos",
  periods: {
    chooseMonth: "Go to a month",
    chooseYear: "Go to a year",
    earlierYears: "Earlier years",
    laterYears: "Later years",
    next: { month: "Next month", week: "Next week", year: "Next year" },
    previous: { month: "Previous month", week: "Previous week", year: "Previous year" },
    unit: "Period",
    units: { month: "Month", week: "Week", year: "Year" },
  },
  showAllMemos_one: "Show {{count, number}} memo",
  showAllMemos_other: "Show all {{count, number}} memos",
  showLatestMatch: "Go to latest",
  todayLabel: "Today, {{date}}",
}

export const calendarTips = {
  calendar: [
    {
      title: "Dots are memos",
      body: "Each color is a template. Tap a day to see its memos, its reminders and its net amount.",
    },
    {
      title: "Move through time",
      body: "Swipe the calendar sideways, or tap the month’s name to go to any month or year. Today brings you back.",
    },
    {
      title: "Write on any day",
      body: "While the calendar is open, + creates a memo on the selected day.",
    },
    {
      title: "Follow a trip or a topic",
      body: "Search and filters apply here too, so only matching days have dots.",
    },
  ],
}
