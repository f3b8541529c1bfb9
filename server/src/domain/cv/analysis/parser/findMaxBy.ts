/** Returns the first item with the highest score. */
export function findMaxBy<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}
