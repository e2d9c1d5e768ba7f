import { z } from "zod";

import { clockTimeField, dateField } from "../../../forms/fields";
import { parsePoundsInput, splitPoundsInput } from "../../../forms/weights";
import { t } from "../../../i18n/translate";
import { formatInstant, toInstantMs } from "../../../time/time";
import type { LitterRead } from "../../../types/api";
import type { MeasurementTime } from "../../records/selectors/health";

const MAX_GRAMS = 999_999;

/** Whole grams only, so that "1,250" or a weight in kilograms is not read as about one gram. */
function parseGrams(text: string, context: z.RefinementCtx): number {
  const grams = /^\d+\s*g?$/i.test(text.trim()) ? parseInt(text, 10) : 0;
  if (grams >= 1 && grams <= MAX_GRAMS) return grams;
  context.addIssue(t("breeding.weights.invalidGrams"));
  return z.NEVER;
}

/** Outputs grams, also for a text in pounds and ounces. */
export const optionalGramsField = z.string().transform((text, context) => {
  if (text.trim() === "") return null;
  const poundsInput = splitPoundsInput(text);
  return poundsInput ? parsePoundsInput(poundsInput, context) * 1000 : parseGrams(text, context);
});

const litterWeightsFields = z.object({
  measuredOn: dateField,
  clockTime: clockTimeField,
  // A restored draft has no value for an animal that was added after it was stored.
  gramsByAnimalId: z.record(z.string(), optionalGramsField.prefault("")),
});

export type LitterWeightsInput = z.input<typeof litterWeightsFields>;
export type LitterWeightsValues = z.output<typeof litterWeightsFields>;

/** measuredAt is null while the form's date or time is incomplete. */
export function getMeasurementTime(
  { measuredOn, clockTime }: Pick<LitterWeightsInput, "measuredOn" | "clockTime">,
  timezone: string,
): MeasurementTime {
  const isValid =
    dateField.safeParse(measuredOn).success && clockTimeField.safeParse(clockTime).success;
  return {
    measuredOn,
    measuredAt: isValid ? formatInstant(toInstantMs(measuredOn, clockTime, timezone)) : null,
  };
}

export function createLitterWeightsSchema(
  { bornOn }: LitterRead,
  today: string,
): typeof litterWeightsFields {
  return litterWeightsFields
    .refine(({ measuredOn }) => !bornOn || measuredOn >= bornOn, {
      path: ["measuredOn"],
      message: t("breeding.beforeBirth"),
    })
    .refine(({ measuredOn }) => measuredOn <= today, {
      path: ["measuredOn"],
      message: t("animals.validation.futureDate"),
    })
    .superRefine(({ gramsByAnimalId }, context) => {
      if (Object.values(gramsByAnimalId).some((grams) => grams !== null)) return;
      const [firstAnimalId = ""] = Object.keys(gramsByAnimalId);
      context.addIssue({
        code: "custom",
        path: ["gramsByAnimalId", firstAnimalId],
        message: t("breeding.weights.required"),
      });
    });
}
