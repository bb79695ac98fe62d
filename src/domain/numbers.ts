import type { NumberRange } from './model/limits';

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += getValue(item);
  return total;
}

/** Returns null when `values` is empty. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sumBy(values, (value) => value) / values.length;
}

export function listSteps({ min, max }: NumberRange, step = 1): number[] {
  return Array.from(
    { length: Math.floor((max - min) / step) + 1 },
    (_, index) => min + index * step,
  );
}
