import { z } from "zod";

import { formatAmount, formatAmountInput, getDecimalCount } from "../../../formatters/money";
import { nameField } from "../../../forms/fields";
import { t } from "../../../i18n/translate";
import { MAX_AMOUNT_MINOR, parseAmount, type AmountError } from "../rules/amountParsing";

const AMOUNT_MAX_LENGTH = 40;

function describeAmountError(error: AmountError, currency: string): string {
  return t(`billing.amountErrors.${error}`, {
    count: getDecimalCount(currency),
    example: formatAmountInput(1250, currency),
    maximum: formatAmount(MAX_AMOUNT_MINOR, currency),
  });
}

function parseField(
  text: string,
  currency: string,
  context: z.RefinementCtx,
  path: string[] = [],
): number | null {
  if (text.trim() === "") return null;
  const result = text.length > AMOUNT_MAX_LENGTH ? "tooLarge" : parseAmount(text, currency);
  if (typeof result === "number") return result;
  context.addIssue({ code: "custom", message: describeAmountError(result, currency), path });
  return null;
}

/** A price may be 0. */
function createPriceField(currency: string): z.ZodType<number, string> {
  return z
    .string()
    .transform((text, context) => parseField(text, currency, context))
    .pipe(z.number(t("billing.amountErrors.required")));
}

function createPositiveAmountField(currency: string): z.ZodType<number, string> {
  return createPriceField(currency).pipe(z.number().positive(t("billing.amountErrors.zero")));
}

export interface AmountInput {
  amount: string;
}

export interface AmountValues {
  amount: number;
}

export function createPriceSchema(currency: string): z.ZodType<AmountValues, AmountInput> {
  return z.object({ amount: createPriceField(currency) });
}

export function createPaymentSchema(currency: string): z.ZodType<AmountValues, AmountInput> {
  return z.object({ amount: createPositiveAmountField(currency) });
}

export function createChargeSchema(
  currency: string,
): z.ZodType<AmountValues & { description: string }, AmountInput & { description: string }> {
  return z.object({ description: nameField, amount: createPositiveAmountField(currency) });
}

export const voidSchema = z.object({ reason: nameField });

/** Each price is read in the currency that the form holds. A blank one is null. */
export const priceListSchema = z
  .object({
    currency: z.string(),
    treatmentPrices: z.record(z.string(), z.string()),
    nightPrice: z.string(),
    daycarePrice: z.string(),
    arePricesShownOnline: z.boolean(),
  })
  .transform(({ treatmentPrices, nightPrice, daycarePrice, ...settings }, context) => {
    const parsePrice = (text: string, ...path: string[]): number | null =>
      parseField(text, settings.currency, context, path);
    return {
      ...settings,
      nightPriceMinor: parsePrice(nightPrice, "nightPrice"),
      daycarePriceMinor: parsePrice(daycarePrice, "daycarePrice"),
      treatmentPrices: Object.entries(treatmentPrices).map(([id, text]) => ({
        id,
        priceMinor: parsePrice(text, "treatmentPrices", id),
      })),
    };
  });

export type PriceListInput = z.input<typeof priceListSchema>;
export type PriceListValues = z.output<typeof priceListSchema>;
