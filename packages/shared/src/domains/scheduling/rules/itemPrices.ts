/** An item that is sent without a price keeps its stored one, or takes its type's if it is new. */
import { isNil, omit, pick } from "es-toolkit";

import type { AppointmentItemInput, AppointmentItemRead } from "../../../types/api";

export const PRICE_FIELDS = ["priceMinor", "isCustomPrice"] as const;

type Items = readonly AppointmentItemRead[];

export function omitPrices(items: Items): AppointmentItemRead[] {
  return items.map((item) => omit(item, PRICE_FIELDS));
}

/** The saved item whose price item leaves unchanged. A repeated type is matched by occurrence. */
function findPriceSource(
  item: AppointmentItemRead,
  items: Items,
  savedItems: Items,
): AppointmentItemRead | undefined {
  const hasSameType = (other: AppointmentItemRead): boolean =>
    other.treatmentTypeId === item.treatmentTypeId;
  const savedItem = savedItems.filter(hasSameType)[items.filter(hasSameType).indexOf(item)];
  return isNil(item.priceMinor) || item.priceMinor === savedItem?.priceMinor
    ? savedItem
    : undefined;
}

export function retainPrices(items: Items, savedItems: Items): AppointmentItemRead[] {
  return items.map((item) => ({
    ...item,
    ...pick(findPriceSource(item, items, savedItems) ?? item, PRICE_FIELDS),
  }));
}

/** An edit of a duration must not overwrite a price that a colleague has changed meanwhile. */
export function omitUnchangedPrices(items: Items, savedItems: Items): AppointmentItemRead[] {
  return items.map((item) =>
    findPriceSource(item, items, savedItems) ? omit(item, PRICE_FIELDS) : item,
  );
}

/** An item for a form or a new booking. It carries its price only if that was set by hand. */
export function toItemInput(item: AppointmentItemInput): AppointmentItemInput {
  const { treatmentTypeId, minutes } = item;
  return { treatmentTypeId, minutes, ...(item.isCustomPrice && pick(item, PRICE_FIELDS)) };
}
