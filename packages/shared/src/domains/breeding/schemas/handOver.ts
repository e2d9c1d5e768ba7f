import { z } from "zod";

import { buyerFields, getBuyerInput } from "./buyer";
import { dateField, optionalShortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { AnimalRead } from "../../../types/api";
import { areDatesOrdered, isPastOrSavedDate } from "../../records/rules/plausibility";

const handOverFields = buyerFields.and(
  z.object({ handedOverOn: dateField, microchip: optionalShortTextField }),
);

export type HandOverInput = z.input<typeof handOverFields>;
export type HandOverValues = z.output<typeof handOverFields>;

export function createHandOverSchema(
  { birthDate, handedOverOn: savedDate }: AnimalRead,
  today: string,
): typeof handOverFields {
  return handOverFields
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
    ...getBuyerInput(cache, animal.clientId),
    handedOverOn: animal.handedOverOn ?? today,
    microchip: animal.microchip ?? "",
  };
}
