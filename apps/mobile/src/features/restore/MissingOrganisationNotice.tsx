import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useSessionState } from "@/stores/session";

export function MissingOrganisationNotice(): ReactNode {
  const isVisible = useSessionState((state) => Boolean(state.missingOrganisations?.length));
  if (!isVisible) return null;
  return <Notice title={t("restore.noticeTitle")} message={t("restore.missingOrganisation")} />;
}
