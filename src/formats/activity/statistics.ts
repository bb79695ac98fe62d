/** Ignores NaN, which marks an absent value. Returns NaN when no value remains. */
export function sumValues(values: readonly number[]): number {
  const presentValues = values.filter(Number.isFinite);
  return presentValues.length === 0 ? NaN : presentValues.reduce((sum, value) => sum + value);
}

/** Ignores NaN and 0, which sensors write for no reading. Returns NaN when no value remains. */
export function averageReadings(readings: readonly number[]): number {
  const validReadings = readings.filter((reading) => reading > 0);
  return sumValues(validReadings) / validReadings.length;
}
