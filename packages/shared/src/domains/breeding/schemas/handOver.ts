import { z } from "zod";

import { buyerFields, getBuyerInput } from "./buyer";
import { dateField, optionalShortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead } from "../../../types/api";
import { areDatesOrdered, isPastOrSavedDate } from "../../records/rules/plausibility";
import { findDuplicateAnimal } from "../../records/selectors/duplicates";
import { findReservation } from "../selectors/buyers";

const handOverFields = buyerFields.and(
  z.object({ handedOverOn: dateField, microchip: optionalShortTextField }),
);

export type HandOverInput = z.input<typeof handOverFields>;
export type HandOverValues = z.output<typeof handOverFields>;

export function createHandOverSchema(
  cache: RecordCache,
  { id, birthDate, handedOverOn: savedDate }: AnimalRead,
  today: string,
): typeof handOverFields {
  return handOverFields
    .superRefine(({ microchip }, context) => {
      const duplicate = microchip && findDuplicateAnimal(cache, { id, microchip });
      if (!duplicate) return;
      const message = t("breeding.handOver.duplicateMicrochip", { name: duplicate.name });
      context.addIssue({ code: "custom", path: ["microchip"], message });
    })
    .refine(
      ({ handedOverOn }) => handedOverOn === savedDate || areDatesOrdered(birthDate, handedOverOn),
      {
        path: ["handedOverOn"],
        message: t("breeding.beforeBirth"),
      },
    )
    .refine(({ handedOverOn }) => isPastOrSavedDate(handedOverOn, today, savedDate), {
      path: ["handedOverOn"],
      message: t("animals.validation.futureDate"),
    });
}

export function getHandOverInput(
  cache: RecordCache,
  animal: AnimalRead,
  today: string,
): HandOverInput {
  return {
    ...getBuyerInput(cache, animal.clientId ?? findReservation(cache, animal)?.client.id),
    handedOverOn: animal.handedOverOn ?? today,
    microchip: animal.microchip ?? "",
  };
}
