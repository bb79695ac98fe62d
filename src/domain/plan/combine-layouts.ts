import { SATURDAY, WEEKDAYS } from '../dates/week';
import { sumBy } from '../numbers';
import { areAdjacent, isHardSlot, type Layout, type Slot } from './sport-layouts';

const MAX_SESSIONS_PER_DAY = 3;
/** Marks a day with intervals in an occupancy key. It exceeds any session count. */
const INTERVALS_FLAG = MAX_SESSIONS_PER_DAY + 1;

/** Soft preferences. They rank valid layouts and never exclude one. Arrays are indexed by demand. */
const COSTS = {
  sharedDay: [4, 6, 8],
  adjacentSameSport: [1, 3, 6],
  sharedLongDay: 50,
  adjacentHard: 1,
  hardOnWeekend: 2,
} as const;

function isEasySlot({ workoutType }: Slot): boolean {
  return workoutType === 'easy' || workoutType === 'light';
}

function isLongBikeOrRunSlot({ workoutType, sport }: Slot): boolean {
  return workoutType === 'long' && sport !== 'swim';
}

function isKeySlot(slot: Slot): boolean {
  return slot.workoutType === 'long' || isHardSlot(slot);
}

/** Returns 0 when either slot is easy, 2 when both are key sessions, and 1 otherwise. */
function getPairDemand(first: Slot, second: Slot): 0 | 1 | 2 {
  if (isKeySlot(first) && isKeySlot(second)) return 2;
  return isEasySlot(first) || isEasySlot(second) ? 0 : 1;
}

function computePairCost(first: Slot, second: Slot): number {
  if (first.weekday === second.weekday) {
    return isLongBikeOrRunSlot(first) && isLongBikeOrRunSlot(second)
      ? COSTS.sharedLongDay
      : COSTS.sharedDay[getPairDemand(first, second)];
  }
  if (!areAdjacent(first, second)) return 0;
  if (first.sport === second.sport) return COSTS.adjacentSameSport[getPairDemand(first, second)];
  return isHardSlot(first) && isHardSlot(second) ? COSTS.adjacentHard : 0;
}

const ownCosts = new WeakMap<Layout, number>();

function getOwnCost(layout: Layout): number {
  const cachedCost = ownCosts.get(layout);
  if (cachedCost !== undefined) return cachedCost;
  let cost = 0;
  layout.forEach((slot, index) => {
    if (slot.weekday >= SATURDAY && isHardSlot(slot)) cost += COSTS.hardOnWeekend;
    cost += sumBy(layout.slice(index + 1), (other) => computePairCost(slot, other));
  });
  ownCosts.set(layout, cost);
  return cost;
}

/** Returns Infinity when adding `slot` to `assignedSlots` would break a daily limit. */
function computeSlotCost(slot: Slot, assignedSlots: Layout): number {
  const sameDaySlots = assignedSlots.filter((other) => other.weekday === slot.weekday);
  const hasIntervalsConflict =
    slot.workoutType === 'intervals' &&
    sameDaySlots.some((other) => other.workoutType === 'intervals');
  if (hasIntervalsConflict || sameDaySlots.length >= MAX_SESSIONS_PER_DAY) return Infinity;
  return sumBy(assignedSlots, (other) => computePairCost(slot, other));
}

function rankLayouts(layouts: readonly Layout[], assignedSlots: Layout): Layout[] {
  const slotCosts = new Map(
    [...new Set(layouts.flat())].map((slot) => [slot, computeSlotCost(slot, assignedSlots)]),
  );
  return layouts
    .map((layout, index) => ({
      layout,
      index,
      cost: sumBy(layout, (slot) => slotCosts.get(slot) ?? 0),
    }))
    .filter(({ cost }) => cost < Infinity)
    .map((entry) => ({ ...entry, cost: entry.cost + getOwnCost(entry.layout) }))
    .sort((first, second) => first.cost - second.cost || first.index - second.index)
    .map(({ layout }) => layout);
}

/** Identifies everything about `slots` that restricts the sports still to be assigned. */
function getOccupancyKey(slots: Layout): string {
  const occupancy: number[] = WEEKDAYS.map(() => 0);
  for (const { weekday, workoutType } of slots) {
    occupancy[weekday] =
      (occupancy[weekday] ?? 0) + 1 + (workoutType === 'intervals' ? INTERVALS_FLAG : 0);
  }
  return occupancy.join();
}

/**
 * Picks one layout per sport by depth-first search, cheapest first, and returns their slots in
 * order. Returns null when no combination satisfies the daily limits.
 */
export function combineLayouts(layoutsBySport: readonly (readonly Layout[])[]): Layout | null {
  const visitedKeys = new Set<string>();

  function searchFrom(sportIndex: number, assignedSlots: Layout): Layout | null {
    const layouts = layoutsBySport[sportIndex];
    if (!layouts) return assignedSlots;
    const key = getOccupancyKey(assignedSlots);
    if (visitedKeys.has(key)) return null;
    visitedKeys.add(key);
    for (const layout of rankLayouts(layouts, assignedSlots)) {
      const result = searchFrom(sportIndex + 1, [...assignedSlots, ...layout]);
      if (result) return result;
    }
    return null;
  }

  return searchFrom(0, []);
}
