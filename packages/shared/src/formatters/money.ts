/** An amount is an integer in the minor unit of an ISO 4217 currency. */
import { memoize } from "es-toolkit";

import { getDeviceLocale } from "./locale";

// Intl's digit counts differ between devices, which would change the value of a stored amount.
const ZERO_DECIMAL_CURRENCIES = new Set(
  "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" "),
);
const THREE_DECIMAL_CURRENCIES = new Set("BHD IQD JOD KWD LYD OMR TND".split(" "));

export function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

interface AmountStyle {
  languageTag: string;
  currency: string;
  decimalCount: number;
}

/** Constructing an Intl object is slow on Hermes. */
const getAmountFormat = memoize(
  ({ languageTag, currency, decimalCount }: AmountStyle) =>
    new Intl.NumberFormat(languageTag, {
      style: "currency",
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
      numberingSystem: "latn",
    }),
  { getCacheKey: (style) => Object.values(style).join() },
);

const findDecimalSeparator = memoize((languageTag: string) =>
  (0.5).toLocaleString(languageTag, { numberingSystem: "latn" }).includes(",") ? "," : ".",
);

export function getDecimalSeparator(): string {
  return findDecimalSeparator(getDeviceLocale().languageTag);
}

function formatWithDecimals(amountMinor: number, currency: string, decimalCount: number): string {
  const { languageTag } = getDeviceLocale();
  return getAmountFormat({ languageTag, currency, decimalCount }).format(
    // Intl prints the sign of -0.
    amountMinor / 10 ** getDecimalCount(currency) || 0,
  );
}

/** "£48.00" */
export function formatAmount(amountMinor: number, currency: string): string {
  return formatWithDecimals(amountMinor, currency, getDecimalCount(currency));
}

/** "£48" or "£48.50". It never rounds. */
export function formatShortAmount(amountMinor: number, currency: string): string {
  const isWhole = amountMinor % 10 ** getDecimalCount(currency) === 0;
  return formatWithDecimals(amountMinor, currency, isWhole ? 0 : getDecimalCount(currency));
}

/** The text of an amount field: "48.00", or "" for no amount. */
export function formatAmountInput(
  amountMinor: number | null | undefined,
  currency: string,
): string {
  if (amountMinor === null || amountMinor === undefined) return "";
  const decimalCount = getDecimalCount(currency);
  return (amountMinor / 10 ** decimalCount)
    .toFixed(decimalCount)
    .replace(".", getDecimalSeparator());
}
