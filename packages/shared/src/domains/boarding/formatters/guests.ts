import { compact, uniq } from "es-toolkit";

import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { StayFields } from "../rules/stays";

/** "Biscuit, Crumble". A member without the calendar permission receives stays but no animals. */
export function formatGuestNames(
  cache: RecordCache,
  stays: readonly { animalId: string }[],
): string {
  return stays
    .map(({ animalId }) => cache.getRecord("animals", animalId)?.name ?? t("boarding.unknownGuest"))
    .join(", ");
}

/** "Biscuit, Crumble and Nell", for a sentence. */
export function formatGuestPhrase(cache: RecordCache, stays: readonly StayFields[]): string {
  if (stays.length < 2) return formatGuestNames(cache, stays);
  return t("stayMovements.nameList", {
    firstNames: formatGuestNames(cache, stays.slice(0, -1)),
    lastName: formatGuestNames(cache, stays.slice(-1)),
  });
}

/** The surname, or the first name of a client who has none. */
export function formatOwnerName(cache: RecordCache, stay: StayFields): string | undefined {
  const client = cache.getRecord("clients", stay.clientId);
  return client && (client.lastName || client.firstName);
}

/** "Biscuit, Crumble Clarke" */
export function formatHouseholdName(cache: RecordCache, stays: readonly StayFields[]): string {
  const [firstStay] = stays;
  return compact([
    formatGuestNames(cache, stays),
    firstStay && formatOwnerName(cache, firstStay),
  ]).join(" ");
}

export function formatBoxNames(cache: RecordCache, stays: readonly StayFields[]): string {
  return uniq(compact(stays.map(({ boxId }) => cache.getRecord("boxes", boxId)?.name))).join(", ");
}

/** The guests' alerts. With several guests, each alert names its animal. */
export function listGuestAlerts(cache: RecordCache, stays: readonly StayFields[]): string[] {
  return stays.flatMap(({ animalId }) => {
    const animal = cache.getRecord("animals", animalId);
    if (!animal?.alertText) return [];
    return stays.length > 1 ? `${animal.name}: ${animal.alertText}` : animal.alertText;
  });
}
