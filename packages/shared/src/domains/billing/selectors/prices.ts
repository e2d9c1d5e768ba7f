/** Each function predicts the price that the server stores. Null means that there is none. */
import { isNotNil, sum } from "es-toolkit";

import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AppointmentItemInput } from "../../../types/api";
import type { StayFields } from "../../boarding/rules/stays";
import { getStandardRate } from "../../boarding/selectors/rates";
import { countBillableUnits } from "../rules/stayUnits";

type PricedItem = Pick<AppointmentItemInput, "treatmentTypeId" | "priceMinor">;

export function isBillingEnabled(cache: RecordCache): boolean {
  return cache.getRecord("organisations", cache.orgId)?.modules.includes("billing") ?? false;
}

export function getStandardPrice(cache: RecordCache, treatmentTypeId: string): number | null {
  return cache.getRecord("treatmentTypes", treatmentTypeId)?.priceMinor ?? null;
}

/** An item without a price keeps the stored one, or takes its type's if the item is new. */
export function getItemPrice(
  cache: RecordCache,
  appointmentId: string,
  { treatmentTypeId, priceMinor }: PricedItem,
): number | null {
  if (isNotNil(priceMinor)) return priceMinor;
  const storedItem = cache
    .getServerRecord("appointments", appointmentId)
    ?.items.find((item) => item.treatmentTypeId === treatmentTypeId);
  return storedItem ? (storedItem.priceMinor ?? null) : getStandardPrice(cache, treatmentTypeId);
}

export function sumPrices(prices: readonly (number | null)[]): number | null {
  const knownPrices = prices.filter(isNotNil);
  return knownPrices.length > 0 ? sum(knownPrices) : null;
}

export function getAppointmentTotal(
  cache: RecordCache,
  { id, items }: { id: string; items: readonly PricedItem[] },
): number | null {
  return sumPrices(items.map((item) => getItemPrice(cache, id, item)));
}

/** The price of one night or one daycare day. */
function getStayRate(cache: RecordCache, { id, kind, rateMinor }: StayFields): number | null {
  const storedStay = cache.getServerRecord("stays", id);
  if (storedStay?.checkedOutAt) return storedStay.rateMinor ?? null;
  return rateMinor ?? getStandardRate(cache, kind);
}

export interface StayPrice {
  unitCount: number;
  rateMinor: number | null;
  /** unitCount times rateMinor. */
  standardTotalMinor: number | null;
  totalMinor: number | null;
}

/** Uses the recorded times, and the planned ones until there are any. */
export function getStayPrice(cache: RecordCache, stay: StayFields): StayPrice {
  const locationId = cache.getRecord("boxes", stay.boxId)?.locationId;
  // A stay that is being planned may have no box yet.
  const location = cache.getRecord("locations", locationId) ?? cache.listRecords("locations")[0];
  const unitCount = countBillableUnits(
    stay.kind,
    stay.pricedFrom ?? stay.checkedInAt ?? stay.plannedIn,
    stay.checkedOutAt ?? stay.plannedOut,
    location?.timezone ?? "UTC",
  );
  const rateMinor = getStayRate(cache, stay);
  const standardTotalMinor = rateMinor === null ? null : rateMinor * unitCount;
  const totalMinor = stay.priceMinor ?? standardTotalMinor;
  return { unitCount, rateMinor, standardTotalMinor, totalMinor };
}
