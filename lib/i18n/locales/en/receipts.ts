export const receipts = {
  addAsExpense: "Add as expense",
  choosePhoto: "Choose a photo",
  expenseAdded: "Expense added to this memo",
  noTotal: "No total was found in this photo. Enter it below.",
  otherTotals: "Or was it",
  scanning: "Reading the receipt…",
  title: "Scan a receipt",
}

export const receiptTips = {
  receipt: [
    {
      title: "Flat, whole and well lit",
      body: "Include the shop’s name at the top and the total at the bottom.",
    },
    {
      title: "You have the last word",
      body: "Check the total, date and currency. Nothing is added until you tap Add expense.",
    },
    {
      title: "It remembers the category",
      body: "The next receipt from the same shop starts with the category that you used last.",
    },
  ],
}
