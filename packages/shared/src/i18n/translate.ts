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

export function t(key: TranslationKey, values?: Record<string, string | number>): string {
  // The key may end with an enum value that only a newer server knows.
  const fallbackKeys = [key.replace(/\w+$/, "other"), "common.unknownValue"];
  return i18next.t([key, ...fallbackKeys], { ...values });
}

/** Each catalogue section lists its feature's API error codes under "errors". */
export function findErrorText(code: string): string | undefined {
  const keys = Object.keys(englishCatalogue).map((section) => `${section}.errors.${code}`);
  return findText(keys);
}

export function findText(key: string | string[]): string | undefined {
  return i18next.exists(key) ? i18next.t(key) : undefined;
}
