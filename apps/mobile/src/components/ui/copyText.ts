import { t } from "@faunaday/shared/i18n/translate";
import { setStringAsync } from "expo-clipboard";

import { reportOutcome } from "@/stores/feedback";

/** Copies text to the clipboard and shows a snackbar. */
export function copyText(text: string): void {
  void reportOutcome(setStringAsync(text), t("common.copied"));
}
