/** Returns the item with the highest scores, compared in order. The first item wins a tie. */
export function findBest<Item>(
  items: readonly Item[],
  getScores: (item: Item) => (number | boolean)[],
): Item | undefined {
  const scoredItems = items.map(item => ({ item, scores: getScores(item).map(Number) }))
  scoredItems.sort(
    (left, right) =>
      right.scores.map((score, index) => score - (left.scores[index] ?? 0)).find(Boolean) ?? 0,
  )
  return scoredItems[0]?.item
}

/** Tells whether more than half of `items` satisfy `predicate`. */
export function isMajority<Item>(
  items: Item[],
  predicate: (item: Item, index: number) => unknown,
): boolean {
  return items.filter(predicate).length > items.length / 2
}
