export const statistics = {
  addAmount: "Add an amount",
  allTime: "All time",
  amountsInCurrency: "Amounts in {{currency}}",
  budgets: {
    allSpending: "All spending",
    daily: "{{amount}} a day",
    delete: "Delete budget",
    deleteMessage: "Your amounts stay as they are.",
    deleteTitle: "Delete this budget?",
    emptyMessage: "Set a monthly limit for all spending or for one category, and see what is left.",
    emptyTitle: "No budgets yet",
    exceeded: "{{amount}} over",
    formTitle: "Monthly budget",
    new: "New budget",
    remaining: "{{amount}} left",
    set: "Set a budget",
    setHint: "See what is left each month",
    spent: "Spent",
    spentOfLimit: "{{spent}} of {{limit}}",
    title: "Budgets",
    unfiltered: "Not filtered",
  },
  byCategory: "By category",
  categories: {
    merge: "Merge",
    mergeInto: "Merge into another category",
    mergeMessage:
      "Every amount in “{{sourceName}}” moves to “{{targetName}}”, on any date and in any currency. Their budgets are added together. This can’t be undone.",
    mergePickerTitle: "Merge “{{name}}” into",
    mergeTitle: "Merge “{{sourceName}}” into “{{targetName}}”?",
    none: "No category",
    noOthers: "There is no other category yet.",
    options: "Category options",
    rename: "Rename category",
    renamed: "“{{sourceName}}” is now “{{targetName}}”",
    showAll_one: "Show {{count, number}} category",
    showAll_other: "Show all {{count, number}} categories",
    showFewer: "Show fewer",
  },
  changes: {
    expense: {
      decrease: "Spent {{amount}} less than in {{period}}",
      increase: "Spent {{amount}} more than in {{period}}",
      none: "Spent the same as in {{period}}",
    },
    income: {
      decrease: "Received {{amount}} less than in {{period}}",
      increase: "Received {{amount}} more than in {{period}}",
      none: "Received the same as in {{period}}",
    },
    net: {
      decrease: "Down {{amount}} from {{period}}",
      increase: "Up {{amount}} from {{period}}",
      none: "No change from {{period}}",
    },
  },
  chart: {
    empty: {
      expense: "No {{currency}} expenses in {{period}}",
      income: "No {{currency}} income in {{period}}",
    },
    hint: "Tap a bar to see its amount",
    open: "Open {{value}}",
    summary: {
      expense: "Chart of expenses in {{period}}. Total: {{total}}. Highest: {{highest}}.",
      income: "Chart of income in {{period}}. Total: {{total}}. Highest: {{highest}}.",
    },
    value: "{{date}} · {{amount}}",
  },
  /** These name totals, which other languages put in the plural. */
  directions: { expense: "Expense", income: "Income" },
  emptyMessage: "Add income or an expense to any memo, and it adds up here.",
  emptyPeriodMessage: "The latest amount is dated {{date}}.",
  emptyPeriodTitle: "No amounts in {{period}}",
  emptyTitle: "No amounts yet",
  filterTotal: "Total for this filter",
  incomeAndExpense: "{{income}} in · {{expense}} out",
  net: "Net",
  noEntries: "No amounts here",
  noResultsTitle: "No amounts match",
  notConverted: "Not converted",
  otherCurrencies: "Other currencies",
  percent: "{{value, number}}%",
  percentBelowOne: "<1%",
  showPeriod: "Show {{period}}",
}

export const statisticsErrors = {
  categoryBudgetExists:
    "“{{category}}” already has a budget in {{currency}}. Edit that one, or pick another category.",
  categoryNameEmpty: "Enter a name for the category.",
  overallBudgetExists:
    "All spending already has a budget in {{currency}}. Edit that one, or pick a category.",
}

export const statisticsTips = {
  budgets: [
    {
      title: "One limit, every month",
      body: "A budget starts afresh on the 1st, and nothing carries over. Earlier months are measured against today’s limit.",
    },
    {
      title: "What you can spend a day",
      body: "What is left is spread over the rest of this month, today included.",
    },
    {
      title: "Every expense counts",
      body: "A budget counts all expenses in its currency, whatever the filter. Income doesn’t raise it.",
    },
    {
      title: "Where did it go?",
      body: "Tap Spent to see the amounts behind a budget, or its name to change the limit.",
    },
  ],
  moneyEntries: [
    {
      title: "Every amount has a memo",
      body: "Tap an amount to open its memo and change it there.",
    },
    {
      title: "Tidy your categories",
      body: "Open a category and tap the three dots to rename it, or to merge it into another. That changes it in every memo.",
    },
  ],
  statistics: [
    {
      title: "Income or expense",
      body: "Tap either total to switch the chart and the categories to it.",
    },
    { title: "Tap a bar", body: "It shows its amount. Tap it again to open that day or month." },
    {
      title: "What did the trip cost?",
      body: "Filter by a tag to get its total over all time, even across months.",
    },
    {
      title: "Currencies stay apart",
      body: "The chart uses the currency from Settings. Others are listed separately, and are never converted.",
    },
  ],
}
