/**
 * Pairs each item with at most one option, and each option with at most one item, in order of
 * ascending cost. `computeCost` returns null for an option that the item cannot take.
 */
export function pairClosest<Item, Option>(
  items: readonly Item[],
  listOptions: (item: Item) => readonly Option[],
  computeCost: (item: Item, option: Option) => number | null,
): Map<Item, Option> {
  const candidates: { item: Item; option: Option; cost: number }[] = [];
  for (const item of items) {
    for (const option of listOptions(item)) {
      const cost = computeCost(item, option);
      if (cost !== null) candidates.push({ item, option, cost });
    }
  }
  candidates.sort((first, second) => first.cost - second.cost);

  const pairs = new Map<Item, Option>();
  const pairedOptions = new Set<Option>();
  for (const { item, option } of candidates) {
    if (pairs.has(item) || pairedOptions.has(option)) continue;
    pairs.set(item, option);
    pairedOptions.add(option);
  }
  return pairs;
}
