import { escapeRegExp } from "es-toolkit";

import { formatShortAmount, getDecimalCount, getDecimalSeparator } from "../../../formatters/money";

export const MAX_AMOUNT_MINOR = 9_999_999_999;

export type AmountError = "invalid" | "ambiguous" | "tooPrecise" | "tooLarge";

const INTEGER_PATTERN = /^\d*$/;
/** 1,250,000, or 12,50,000 as in India. Every separator is the same character. */
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

/** Converts full-width and Arabic characters, and removes the symbol or code of currency. */
function normaliseText(text: string, currency: string): string {
  const symbol = formatShortAmount(0, currency)
    .normalize("NFKC")
    .replace(/[0\s\u200e\u200f]/g, "");
  const affix = [currency, symbol, symbol.replace(/^[A-Z]{1,2}(?=\W)/, "")]
    .map(escapeRegExp)
    .join("|");
  return text
    .normalize("NFKC")
    .trim()
    .replace(new RegExp(`^(${affix})|(${affix})$`, "i"), "")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, getDecimalSeparator())
    .replace(/[\u066c’]/g, "'")
    .trim();
}

/** Returns the digits before and after the decimal separator. */
function splitDigits(text: string, decimalCount: number): [string, string] | AmountError {
  if (INTEGER_PATTERN.test(text)) return [text, ""];

  const [, integerText = "", separator, fraction = ""] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isDecimal =
    separator !== undefined &&
    !integerText.includes(separator) &&
    (INTEGER_PATTERN.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText));
  const isGrouped = GROUPED_INTEGER_PATTERN.test(text);
  const decimalDigits: [string, string] = [integerText.replace(/\D/g, ""), fraction];
  const groupedDigits: [string, string] = [text.replace(/\D/g, ""), ""];

  if (!isGrouped) return isDecimal ? decimalDigits : "invalid";
  if (!isDecimal) return groupedDigits;
  // "1,250" has two readings. It is accepted if the locale and the currency imply the same one.
  const isDecimalInLocale = separator === getDecimalSeparator();
  if (isDecimalInLocale !== (decimalCount === fraction.length)) return "ambiguous";
  return isDecimalInLocale ? decimalDigits : groupedDigits;
}

/** Parses a non-negative amount into minor units, without floating-point arithmetic. */
export function parseAmount(text: string, currency: string): number | AmountError {
  const normalisedText = normaliseText(text, currency);
  if (!/\d/.test(normalisedText)) return "invalid";
  const decimalCount = getDecimalCount(currency);
  const digits = splitDigits(normalisedText, decimalCount);
  if (typeof digits === "string") return digits;

  const fraction = digits[1].replace(/0+$/, "");
  if (fraction.length > decimalCount) return "tooPrecise";
  const amountMinor = Number(digits[0] + fraction.padEnd(decimalCount, "0"));
  return amountMinor > MAX_AMOUNT_MINOR ? "tooLarge" : amountMinor;
}
