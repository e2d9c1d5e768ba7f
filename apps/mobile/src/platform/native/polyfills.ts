// Hermes has neither Intl.PluralRules, which i18next needs, nor crypto, which uuid needs.
import "intl-pluralrules";

import { getRandomValues } from "expo-crypto";

if (!globalThis.crypto?.getRandomValues) {
  Object.assign(globalThis, { crypto: { getRandomValues } });
}
