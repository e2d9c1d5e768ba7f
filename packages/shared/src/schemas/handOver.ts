import { z } from "zod";

import {
  dateField,
  nameField,
  optionalEmailField,
  optionalLineField,
  optionalShortTextField,
} from "./fields";
import { t } from "../i18n/translate";
import type { RecordCache } from "../offline/RecordCache";
import type { AnimalRead } from "../types/api";

const sharedFields = z.object({ handedOverOn: dateField, microchip: optionalShortTextField });

// The form keeps the input of both variants, and only the selected one is validated.
const handOverFields = z.discriminatedUnion("buyerKind", [
  sharedFields.extend({
    buyerKind: z.literal("existing"),
    clientId: z.string().min(1, t("breeding.handOver.buyerRequired")),
    newBuyer: z.object({
      fullName: z.string(),
      phone: z.string(),
      email: z.string(),
      address: z.string(),
    }),
  }),
  sharedFields.extend({
    buyerKind: z.literal("new"),
    clientId: z.string(),
    newBuyer: z.object({
      fullName: nameField,
      phone: optionalShortTextField,
      email: optionalEmailField,
      address: optionalLineField,
    }),
  }),
]);

export type HandOverInput = z.input<typeof handOverFields>;
export type HandOverValues = z.output<typeof handOverFields>;

export function createHandOverSchema(
  { birthDate }: AnimalRead,
  today: string,
): typeof handOverFields {
  return handOverFields
    .refine(({ handedOverOn }) => !birthDate || handedOverOn >= birthDate, {
      path: ["handedOverOn"],
      message: t("breeding.beforeBirth"),
    })
    .refine(({ handedOverOn }) => handedOverOn <= today, {
      path: ["handedOverOn"],
      message: t("animals.validation.futureDate"),
    });
}

export function getHandOverInput(
  cache: RecordCache,
  animal: AnimalRead,
  today: string,
): HandOverInput {
  const buyer = cache.getRecord("clients", animal.clientId);
  return {
    buyerKind: cache.listRecords("clients").length > 0 ? "existing" : "new",
    clientId: buyer && !buyer.deletedAt ? buyer.id : "",
    newBuyer: { fullName: "", phone: "", email: "", address: "" },
    handedOverOn: animal.handedOverOn ?? today,
    microchip: animal.microchip ?? "",
  };
}
