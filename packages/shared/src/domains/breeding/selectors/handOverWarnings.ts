import { compact } from "es-toolkit";

import { findReservation } from "./buyers";
import { formatDate } from "../../../formatters/dates";
import { formatClientName } from "../../../formatters/names";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead } from "../../../types/api";
import { getEarliestLeavingDate, isDogOrCat } from "../rules/litters";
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
