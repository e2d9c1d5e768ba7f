import { t } from "@faunaday/shared/i18n/translate";
import { setStringAsync } from "expo-clipboard";

import { reportOutcome } from "@/stores/feedback";

/** Puts text on the clipboard, and says so. */
export function copyText(text: string): void {
  void reportOutcome(setStringAsync(text), t("common.copied"));
}
