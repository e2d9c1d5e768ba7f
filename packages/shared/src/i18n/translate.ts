import { createInstance } from "i18next";

import { englishCatalogue } from "./en";

type WithoutPluralSuffix<Key> = Key extends `${infer Stem}_${"zero" | "one" | "other"}`
  ? Stem
  : Key;

type KeyPath<Catalogue> = {
  [Key in keyof Catalogue & string]: Catalogue[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPath<Catalogue[Key]>}`;
}[keyof Catalogue & string];

export type TranslationKey = KeyPath<typeof englishCatalogue>;

const i18next = createInstance();
void i18next.init({
  lng: "en",
  resources: { en: { translation: englishCatalogue } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

/** Lists repeat the same texts, and i18next takes longer over one than React takes to render it. */
const textCache = new Map<string, string>();
const MAX_CACHED_TEXT_COUNT = 5000;

export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  const cacheKey = values ? key + JSON.stringify(values) : key;
  const cachedText = textCache.get(cacheKey);
  if (cachedText !== undefined) return cachedText;

  if (textCache.size >= MAX_CACHED_TEXT_COUNT) textCache.clear();
  const text = i18next.t(key, { ...values });
  textCache.set(cacheKey, text);
  return text;
}

/** Each catalogue section lists its feature's API error codes under "errors". */
export function findErrorText(code: string): string | undefined {
  const keys = Object.keys(englishCatalogue).map((section) => `${section}.errors.${code}`);
  return i18next.exists(keys) ? i18next.t(keys) : undefined;
}
