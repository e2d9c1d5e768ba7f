import { z } from "zod";

import { createParentsCheck, optionalParentField } from "./parents";
import { longTextField, optionalDateField, shortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { LitterCreate, LitterRead } from "../../../types/api";
import { isPastOrSavedDate } from "../../records/rules/plausibility";

const litterFields = z.object({
  name: shortTextField,
  damId: z.string().min(1, t("breeding.litter.damRequired")),
  sireId: optionalParentField,
  matedOn: optionalDateField,
  dueOn: optionalDateField,
  bornOn: optionalDateField,
  notes: longTextField,
}) satisfies z.ZodType<LitterCreate>;

export type LitterInput = z.input<typeof litterFields>;
export type LitterValues = z.output<typeof litterFields>;

export function createLitterSchema(
  cache: RecordCache,
  youngIds: readonly string[],
  today: string,
  savedLitter?: LitterRead,
): typeof litterFields {
  const beforeMatingMessage = t("breeding.litter.beforeMating");
  return litterFields
    .superRefine(createParentsCheck(cache, youngIds))
    .refine(({ matedOn, dueOn }) => !matedOn || !dueOn || dueOn >= matedOn, {
      path: ["dueOn"],
      message: beforeMatingMessage,
    })
    .refine(({ matedOn, bornOn }) => !matedOn || !bornOn || bornOn >= matedOn, {
      path: ["bornOn"],
      message: beforeMatingMessage,
    })
    .refine(({ bornOn }) => bornOn !== null || youngIds.length === 0, {
      path: ["bornOn"],
      message: t("validation.date"),
    })
    .refine(({ bornOn }) => isPastOrSavedDate(bornOn, today, savedLitter?.bornOn), {
      path: ["bornOn"],
      message: t("animals.validation.futureDate"),
    });
}

export function getLitterInput(litter: Partial<LitterRead>): LitterInput {
  return {
    name: litter.name ?? "",
    damId: litter.damId ?? "",
    sireId: litter.sireId ?? "",
    matedOn: litter.matedOn ?? "",
    dueOn: litter.dueOn ?? "",
    bornOn: litter.bornOn ?? "",
    notes: litter.notes ?? "",
  };
}
