import type { ReportEditState } from "@faunaday/shared/domains/clinical/drafts/unsavedReportInput";
import { getStaffName } from "@faunaday/shared/domains/identity/selectors/staff";
import { formatErrorCode } from "@faunaday/shared/formatters/errors";
import { t } from "@faunaday/shared/i18n/translate";
import { isStaleSignature } from "@faunaday/shared/offline/queue/staleSignature";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { TextButton } from "@/components/ui/TextButton";
import { useCacheSelector } from "@/stores/records";

import { getReportHref } from "./navigation";

/** Explains why the draft is not part of the report, and lists the available actions. */
export function UnsavedInputNotice({
  editState: { savedReport, rejectedMutations },
}: {
  editState: ReportEditState;
}): ReactNode {
  const signerName = useCacheSelector((cache) =>
    getStaffName(cache, savedReport?.signedById ?? null),
  );
  const rejection = rejectedMutations[0]?.rejection;
  const isUnsigned = rejectedMutations.every(isStaleSignature);

  if (savedReport?.signedAt) {
    return (
      <Notice
        title={t("visitReports.unsaved.signedTitle", { name: signerName })}
        message={t("visitReports.unsaved.signedMessage")}
      >
        <TextButton
          label={t("visitReports.unsaved.readSigned")}
          className="self-end"
          onPress={() => router.push(getReportHref(savedReport))}
        />
      </Notice>
    );
  }
  if (savedReport?.deletedAt) {
    return (
      <Notice
        title={t("visitReports.unsaved.deletedTitle")}
        message={t("visitReports.unsaved.deletedMessage")}
      />
    );
  }
  return (
    rejection && (
      <Notice
        tone={isUnsigned ? "warning" : "danger"}
        title={t(
          isUnsigned ? "visitReports.changed.notSignedTitle" : "visitReports.unsaved.rejectedTitle",
        )}
        message={formatErrorCode(rejection.code)}
      />
    )
  );
}
