import { deburr } from "es-toolkit";

const NUMBER_QUERY_PATTERN = /^[\s()+./-]*\d[\d\s()+./-]*$/;
const INTERNATIONAL_PREFIX_PATTERN = /^\s*(\+|00)/;
const MAX_COUNTRY_CODE_LENGTH = 3;
const MIN_NATIONAL_DIGIT_COUNT = 6;
/** The length of a phone number with its country code, but without "+" or "00". */
const UNPREFIXED_INTERNATIONAL_PATTERN = /^[1-9]\d{10,12}$/;
const ONE_DIGIT_COUNTRY_CODE_PATTERN = /^[17]/;
const MAX_UNPREFIXED_PHONE_LENGTH = 13;
/** Combining accents of Latin, Greek and Cyrillic, and the vowel marks of Hebrew and Arabic. */
const DIACRITIC_PATTERN = /[\u0300-\u036f\u05b0-\u05bd\u05c1\u05c2\u064b-\u065f\u0670]/g;

/** Removes case, accents and apostrophes. deburr also folds Ł and ø, which have no decomposition. */
export function foldText(text: string): string {
  const plainText = /^[ -~]*$/.test(text)
    ? text
    : deburr(text.normalize("NFD").replace(DIACRITIC_PATTERN, ""));
  return plainText
    .toLowerCase()
    .replace(/ς/g, "σ")
    .replace(/['’‘`ʼ]/g, "");
}

export function isNumberQuery(query: string): boolean {
  return NUMBER_QUERY_PATTERN.test(query);
}

/** A longer number without "+" or "00" is a microchip. */
export function isPhoneQuery(query: string): boolean {
  return (
    isNumberQuery(query) &&
    (INTERNATIONAL_PREFIX_PATTERN.test(query) ||
      extractDigits(query).length <= MAX_UNPREFIXED_PHONE_LENGTH)
  );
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
  const codeLength = ONE_DIGIT_COUNTRY_CODE_PATTERN.test(significantDigits)
    ? 1
    : MAX_COUNTRY_CODE_LENGTH;
  const nationalDigits = significantDigits.slice(codeLength);
  const hasCountryCode =
    (INTERNATIONAL_PREFIX_PATTERN.test(query) || UNPREFIXED_INTERNATIONAL_PATTERN.test(digits)) &&
    nationalDigits.length >= MIN_NATIONAL_DIGIT_COUNT;
  return hasCountryCode ? [significantDigits, nationalDigits] : [significantDigits];
}

/** A word with a digit may be a microchip, which is indexed without its punctuation. */
function listWordVariants(word: string): string[] {
  return /\d/.test(word) && /^[ -~]*$/.test(word) ? [word, normaliseMicrochip(word)] : [word];
}

/** Returns a test for folded text. Every word of query must occur in it, in any order. */
export function createTextMatcher(query: string): (foldedText: string) => boolean {
  if (isNumberQuery(query)) {
    const variants = listNumberVariants(query);
    return (foldedText) => variants.some((digits) => foldedText.includes(digits));
  }
  const variantsByWord = foldText(query)
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(listWordVariants);
  return (foldedText) =>
    variantsByWord.every((variants) => variants.some((word) => foldedText.includes(word)));
}
