import { compact } from "es-toolkit";

import { findReservation } from "./buyers";
import { formatDate } from "../../../formatters/dates";
import { formatClientName } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead } from "../../../types/api";
import { getEarliestLeavingDate, isDogOrCat, isLivingOwnAnimal } from "../rules/litters";
import type { HandOverValues } from "../schemas/handOver";

export function listHandOverWarnings(
  cache: RecordCache,
  animal: AnimalRead,
  values: Pick<HandOverValues, "buyerKind" | "clientId" | "handedOverOn" | "microchip">,
): string[] {
  const { name, birthDate, species } = animal;
  const earliestDate = getEarliestLeavingDate(birthDate, species);
  const reservingClient = findReservation(cache, animal)?.client;
  const isOtherBuyer = values.buyerKind === "new" || values.clientId !== reservingClient?.id;
  return compact([
    earliestDate &&
      values.handedOverOn < earliestDate &&
      t("breeding.handOver.tooYoung", { name, date: formatDate(earliestDate, "dayMonthYear") }),
    isDogOrCat(species) &&
      !values.microchip?.trim() &&
      t("breeding.handOver.noMicrochip", { name }),
    reservingClient &&
      isOtherBuyer &&
      t("breeding.handOver.reservedForOther", { name, buyer: formatClientName(reservingClient) }),
  ]);
}

/** Why the animal can no longer be handed over. Undefined if it can. */
export function findHandOverError(cache: RecordCache, animal: AnimalRead): string | undefined {
  if (isLivingOwnAnimal(animal)) return undefined;
  const buyer = cache.getRecord("clients", animal.buyerId);
  return t(buyer ? "breeding.handOver.alreadyDone" : "breeding.handOver.unavailable", {
    name: animal.name,
    buyer: formatClientName(buyer),
  });
}
