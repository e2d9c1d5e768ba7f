import { deburr } from "es-toolkit";

const NUMBER_QUERY_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;
const INTERNATIONAL_PREFIX_PATTERN = /^\s*(\+|00)/;
const MAX_COUNTRY_CODE_LENGTH = 3;
const MIN_NATIONAL_DIGIT_COUNT = 6;

/** Removes case, accents and apostrophes. deburr also folds Ł and ø, which have no decomposition. */
export function foldText(text: string): string {
  const latinText = /^[ -~]*$/.test(text) ? text : deburr(text);
  return latinText.toLowerCase().replace(/['’‘`ʼ]/g, "");
}

export function isNumberQuery(query: string): boolean {
  return NUMBER_QUERY_PATTERN.test(query);
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, "");
}

export function normaliseMicrochip(microchip: string): string {
  return foldText(microchip).replace(/[^a-z0-9]/g, "");
}

/** A phone number matches with or without its country code, its trunk zero and any punctuation. */
function listNumberVariants(query: string): string[] {
  const digits = extractDigits(query.replace("(0)", ""));
  const significantDigits = digits.replace(/^0+(?=\d{3})/, "");
  const nationalDigits = significantDigits.slice(MAX_COUNTRY_CODE_LENGTH);
  const hasCountryCode =
    INTERNATIONAL_PREFIX_PATTERN.test(query) && nationalDigits.length >= MIN_NATIONAL_DIGIT_COUNT;
  return hasCountryCode ? [significantDigits, nationalDigits] : [significantDigits];
}

/** Returns a test for folded text. Every word of query must occur in it, in any order. */
export function createTextMatcher(query: string): (foldedText: string) => boolean {
  if (isNumberQuery(query)) {
    const variants = listNumberVariants(query);
    return (foldedText) => variants.some((digits) => foldedText.includes(digits));
  }
  const words = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean);
  return (foldedText) => words.every((word) => foldedText.includes(word));
}
