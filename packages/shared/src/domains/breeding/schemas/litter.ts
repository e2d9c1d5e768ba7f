import { compact, uniq } from "es-toolkit";
import { z } from "zod";

import { createParentsCheck, optionalParentField } from "./parents";
import { longTextField, optionalDateField, shortTextField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { RecordCache } from "../../../offline/cache/RecordCache";
import type { LitterCreate, LitterRead } from "../../../types/api";
import { isPastOrSavedDate } from "../../records/rules/plausibility";

export const MAX_LATER_MATING_COUNT = 10;

const litterFields = z.object({
  name: shortTextField,
  damId: z.string().min(1, t("breeding.litter.damRequired")),
  sireId: optionalParentField,
  matedOn: optionalDateField,
  laterMatingDates: z
    .array(optionalDateField)
    .max(MAX_LATER_MATING_COUNT)
    .transform((dates) => uniq(compact(dates)).sort()),
  dueOn: optionalDateField,
  bornOn: optionalDateField,
  leavesOn: optionalDateField,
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
    .refine(
      ({ matedOn, laterMatingDates }) =>
        laterMatingDates.every((date) => matedOn && date > matedOn),
      {
        path: ["matedOn"],
        message: t("breeding.litter.firstMatingRequired"),
      },
    )
    .refine(({ bornOn, leavesOn }) => !bornOn || !leavesOn || leavesOn >= bornOn, {
      path: ["leavesOn"],
      message: t("breeding.beforeBirth"),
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
    laterMatingDates: litter.laterMatingDates ?? [],
    dueOn: litter.dueOn ?? "",
    bornOn: litter.bornOn ?? "",
    leavesOn: litter.leavesOn ?? "",
    notes: litter.notes ?? "",
  };
}
