import { z } from "zod";

import { buyerFields, getBuyerInput } from "./buyer";
import { optionalLineField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { LitterBuyerRead } from "../../../types/api";
import type { BuyerSummary } from "../selectors/buyers";

const litterBuyerFields = buyerFields.and(
  z.object({
    preferences: optionalLineField.transform((text) => text ?? ""),
    animalId: z.string().transform((id) => id || null),
  }),
);

export type LitterBuyerValues = z.output<typeof litterBuyerFields>;

export function createLitterBuyerSchema(
  otherBuyers: readonly BuyerSummary[],
): typeof litterBuyerFields {
  return litterBuyerFields.refine(
    ({ buyerKind, clientId }) =>
      buyerKind === "new" ||
      !otherBuyers.some(({ client, status }) => client.id === clientId && status === "waiting"),
    { path: ["clientId"], message: t("litterBuyers.alreadyWaiting") },
  );
}

export function getLitterBuyerInput(
  cache: RecordCache,
  buyer?: LitterBuyerRead,
): z.input<typeof litterBuyerFields> {
  return {
    ...getBuyerInput(cache, buyer?.clientId),
    preferences: buyer?.preferences ?? "",
    animalId: buyer?.animalId ?? "",
  };
}
