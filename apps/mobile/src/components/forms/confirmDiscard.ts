import { t } from "@faunaday/shared/i18n/translate";

import { confirmAction } from "@/stores/feedback";

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: t("common.discard.title"),
    message: t("common.discard.message"),
    confirmLabel: t("common.discard.confirm"),
    cancelLabel: t("common.discard.cancel"),
    isDestructive: true,
  });
}
