import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import type { LostRecord } from "@faunaday/shared/offline/cache/LostRecordStore";
import type { PropsWithChildren, ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useActiveOrganisation } from "@/stores/workspace";

export function RestoreNotice({
  lostRecords,
  children,
}: PropsWithChildren<{ lostRecords: readonly LostRecord[] }>): ReactNode {
  const { location } = useActiveOrganisation();
  const backupTime = lostRecords.at(-1)?.backupTime;
  if (!backupTime) return null;

  return (
    <Notice
      title={t("restore.noticeTitle")}
      message={t("restore.noticeMessage", {
        count: lostRecords.length,
        time: formatDateTime(backupTime, location.timezone),
      })}
    >
      {children}
    </Notice>
  );
}
