import { range } from "es-toolkit";
import { z } from "zod";

import { nameField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import type { BoxRead } from "../../../types/api";

const MAX_CAPACITY = 1000;
const MAX_BOX_NUMBER = 9999;
const MAX_SERIES_LENGTH = 200;
const MAX_PREFIX_LENGTH = 100;

function createWholeNumberField(maximum: number): z.ZodType<number, string> {
  const message = t("boarding.boxes.wholeNumber", { maximum });
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(1, message).max(maximum, message));
}

const capacityField = createWholeNumberField(MAX_CAPACITY);

export const boxSchema = z.object({
  name: nameField,
  capacity: capacityField,
  active: z.boolean(),
  isGroupArea: z.boolean(),
});

export const boxSeriesSchema = z
  .object({
    prefix: z
      .string()
      .trim()
      .max(MAX_PREFIX_LENGTH, t("validation.tooLong", { maxLength: MAX_PREFIX_LENGTH })),
    firstNumber: createWholeNumberField(MAX_BOX_NUMBER),
    lastNumber: createWholeNumberField(MAX_BOX_NUMBER),
    capacity: capacityField,
  })
  .refine(({ firstNumber, lastNumber }) => firstNumber <= lastNumber, {
    path: ["lastNumber"],
    message: t("boarding.series.reversed"),
  })
  .refine(({ firstNumber, lastNumber }) => lastNumber - firstNumber < MAX_SERIES_LENGTH, {
    path: ["lastNumber"],
    message: t("boarding.series.tooMany", { maximum: MAX_SERIES_LENGTH }),
  });

export type BoxValues = z.output<typeof boxSchema>;
export type BoxSeriesValues = z.output<typeof boxSeriesSchema>;

export function isBoxNameTaken(name: string, boxes: readonly BoxRead[]): boolean {
  return boxes.some((box) => box.name.toLowerCase() === name.toLowerCase());
}

/** Skips the names that existingBoxes already have. */
export function listNewBoxNames(
  { prefix, firstNumber, lastNumber }: BoxSeriesValues,
  existingBoxes: readonly BoxRead[],
): string[] {
  return range(firstNumber, lastNumber + 1)
    .map((boxNumber) => `${prefix} ${boxNumber}`.trim())
    .filter((name) => !isBoxNameTaken(name, existingBoxes));
}
