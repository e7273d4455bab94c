export const money = {
  add: { expense: "Add expense", income: "Add income" },
  addAmount: "Add amount",
  addAnother: "Add another",
  allCurrencies: "All currencies",
  amount: "Amount",
  amounts: "Amounts",
  backspace: "Backspace",
  categories: {
    bills: "Bills",
    food: "Food",
    freelance: "Freelance",
    gift: "Gift",
    groceries: "Groceries",
    health: "Health",
    home: "Home",
    leisure: "Leisure",
    refund: "Refund",
    salary: "Salary",
    shopping: "Shopping",
    transport: "Transport",
    travel: "Travel",
  },
  categoryName: "Category name",
  currency: "Currency",
  date: "Date",
  deleteAmount: "Delete amount",
  deleteMessage: "The rest of the memo stays as it is.",
  deleteTitle: "Delete this amount?",
  direction: "Expense or income",
  directions: { expense: "Expense", income: "Income" },
  draftHint: "Tap to enter the amount",
  newCategory: "New category",
  noCurrencyFound: "No currency has that name or code.",
  note: "Note",
  notePlaceholder: "Add a note",
  recentCurrencies: "Recent",
  searchCurrencies: "Search currencies",
  useCategory: "Use this category",
}

export const moneyErrors = {
  amountInvalid: "That isn’t a number Sheaf can read as an amount.",
  amountNotPositive: "Enter an amount above zero.",
  amountTooLarge: "That amount is too large. Use at most 12 digits.",
  amountTooPrecise: "That amount has more decimals than {{currency}} uses.",
  unknownCurrency: "Sheaf doesn’t know the currency “{{code}}”.",
}

export const moneyTips = {
  amount: [
    {
      title: "Only the number is needed",
      body: "Category and note are optional. Hold the backspace key to start over.",
    },
    {
      title: "Your categories come first",
      body: "The ones you use most lead the row. Scroll to its end to add your own.",
    },
    {
      title: "Any currency",
      body: "Tap the currency code to change it. Currencies are never converted or added together.",
    },
    {
      title: "The date follows the memo",
      body: "Once you pick another date here, the amount keeps that date.",
    },
  ],
}
