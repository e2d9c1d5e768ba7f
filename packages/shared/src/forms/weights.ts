/**
 * A form holds a weight as one text: "31.8" is kilograms, and "1 lb 3.2 oz" joins two inputs. The
 * text states its unit, so a draft keeps its meaning when the business changes units.
 */
import { round } from "es-toolkit";
import { z } from "zod";

import {
  convertToPounds,
  formatDecimal,
  KILOGRAMS_PER_POUND,
  OUNCES_PER_POUND,
} from "../formatters/quantities";
import { t } from "../i18n/translate";
import type { WeightUnit } from "../types/api";

export const WEIGHT_UNITS: readonly WeightUnit[] = ["kg", "lb"];

const MAX_WEIGHT_KG = 5000;
const MAX_POUNDS = Math.floor(MAX_WEIGHT_KG / KILOGRAMS_PER_POUND);
const MIN_POUNDS = 0.1 / OUNCES_PER_POUND;
const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)?$/;
const THOUSANDS_PATTERN = /^[1-9]\d?,\d{3}(\.\d*)?$/;

export interface PoundsInput {
  pounds: string;
  ounces: string;
}

/** Undefined for a text in any other unit. */
export function splitPoundsInput(text: string): PoundsInput | undefined {
  const match = /^(.*) lb (.*) oz$/.exec(text);
  return match ? { pounds: match[1] ?? "", ounces: match[2] ?? "" } : undefined;
}

export function joinPoundsInput({ pounds, ounces }: PoundsInput): string {
  return `${pounds}${ounces}`.trim() === "" ? "" : `${pounds} lb ${ounces} oz`;
}

/** An empty text is in defaultUnit. */
export function isPoundsInput(text: string, defaultUnit: WeightUnit): boolean {
  return text === "" ? defaultUnit === "lb" : splitPoundsInput(text) !== undefined;
}

export function formatWeightInput(weightKg: number | null | undefined, unit: WeightUnit): string {
  if (!weightKg) return "";
  if (unit !== "lb") return formatDecimal(weightKg);
  const { pounds, ounces } = convertToPounds(weightKg);
  return joinPoundsInput({
    pounds: formatDecimal(pounds),
    ounces: ounces > 0 ? formatDecimal(ounces) : "",
  });
}

/** Accepts a decimal comma, the only separator on some keypads. Empty is 0, and invalid is NaN. */
function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text.replace(",", ".")) : NaN;
}

/** A zod transform to kilograms. */
export function parsePoundsInput(input: PoundsInput, context: z.RefinementCtx): number {
  const poundsText = input.pounds.replace(/lbs?\s*$/i, "").trim();
  const hasThousands = THOUSANDS_PATTERN.test(poundsText);
  const pounds =
    parseDecimal(hasThousands ? poundsText.replace(",", "") : poundsText) +
    parseDecimal(input.ounces.replace(/oz\s*$/i, "")) / OUNCES_PER_POUND;
  if (pounds >= MIN_POUNDS && pounds <= MAX_POUNDS) return round(pounds * KILOGRAMS_PER_POUND, 6);
  context.addIssue(t("validation.poundsAndOunces", { maximum: MAX_POUNDS }));
  return z.NEVER;
}

function parseKilograms(text: string, context: z.RefinementCtx): number {
  const weightKg = parseDecimal(text.replace(/kgs?\s*$/i, ""));
  if (weightKg > 0 && weightKg <= MAX_WEIGHT_KG) return weightKg;
  context.addIssue(t("validation.positiveNumber", { maximum: MAX_WEIGHT_KG }));
  return z.NEVER;
}

/** Outputs kilograms. The rounded text of savedWeightKg outputs that exact value, so it never drifts. */
export function createWeightField(savedWeightKg?: number | null): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === "") return null;
    if (
      savedWeightKg &&
      WEIGHT_UNITS.some((unit) => text === formatWeightInput(savedWeightKg, unit))
    )
      return savedWeightKg;
    const poundsInput = splitPoundsInput(text);
    return poundsInput ? parsePoundsInput(poundsInput, context) : parseKilograms(text, context);
  });
}
