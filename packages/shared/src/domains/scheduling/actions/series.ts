import { generateId } from "../../../offline/storage/ids";

/** Gives the bookings of one repeat a shared seriesId. A single booking is not a series. */
export function assignSeriesId<Booking extends { seriesId: string | null }>(
  bookings: Booking[],
): Booking[] {
  if (bookings.length <= 1) return bookings;
  const seriesId = generateId();
  return bookings.map((booking) => ({ ...booking, seriesId }));
}
