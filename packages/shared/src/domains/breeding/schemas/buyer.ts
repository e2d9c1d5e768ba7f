import { z } from "zod";

import {
  lineField,
  nameField,
  optionalEmailField,
  optionalLineField,
  optionalShortTextField,
} from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";

// The form keeps the input of both variants, and only the selected one is validated.
export const buyerFields = z.discriminatedUnion("buyerKind", [
  z.object({
    buyerKind: z.literal("existing"),
    clientId: z.string().min(1, t("breeding.buyer.required")),
    newBuyer: z.object({
      fullName: z.string(),
      phone: z.string(),
      email: z.string(),
      address: z.string(),
    }),
  }),
  z.object({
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

export const buyerVisitSchema = buyerFields.and(
  z.object({ animalId: z.string().min(1, t("breeding.visit.animalRequired")) }),
);

const buyerCorrectionFields = buyerFields.and(
  z.object({ buyerCorrectionReason: lineField.min(1, t("validation.required")) }),
);

export function createBuyerCorrectionSchema(buyerId: string | null): typeof buyerCorrectionFields {
  return buyerCorrectionFields.refine(
    ({ buyerKind, clientId }) => buyerKind === "new" || clientId !== buyerId,
    { path: ["clientId"], message: t("breeding.handOver.correction.unchanged") },
  );
}

export type BuyerInput = z.input<typeof buyerFields>;
export type BuyerValues = z.output<typeof buyerFields>;
export type BuyerCorrectionValues = z.output<typeof buyerCorrectionFields>;
export type BuyerVisitValues = z.output<typeof buyerVisitSchema>;

export function getBuyerInput(cache: RecordCache, clientId: string | null | undefined): BuyerInput {
  const buyer = cache.getRecord("clients", clientId);
  return {
    buyerKind: cache.listRecords("clients").length > 0 ? "existing" : "new",
    clientId: buyer && !buyer.deletedAt ? buyer.id : "",
    newBuyer: { fullName: "", phone: "", email: "", address: "" },
  };
}
