/** A saved value always passes, so that it never blocks an edit of another field. */

/** A lower weight is displayed as "0 g". */
export const MIN_WEIGHT_KG = 0.0005;

export function areDatesOrdered(earlierDate?: string | null, laterDate?: string | null): boolean {
  return !earlierDate || !laterDate || earlierDate <= laterDate;
}

export function isPastOrSavedDate(
  date: string | null,
  today: string,
  savedDate?: string | null,
): boolean {
  return date === savedDate || areDatesOrdered(date, today);
}

export function isPlausibleWeight(weightKg: number | null, savedWeightKg?: number | null): boolean {
  return weightKg === null || weightKg === savedWeightKg || weightKg >= MIN_WEIGHT_KG;
}
