import { isRestorable } from "@faunaday/shared/domains/records/selectors/deletedRecords";
import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useAccess } from "@/stores/access";
import { useCacheSelector } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

import { RestoreButton } from "./RestoreButton";

export function formatDeletionDate(deletedAt: string, timezone: string): string {
  const date = formatDate(toLocalDate(deletedAt, timezone), "dayMonthYear");
  return t("animals.deleted.notice", { date });
}

/** The notice on a soft-deleted client or animal. Renders nothing for an active record. */
export function DeletedRecordNotice({ record }: { record: ClientRead | AnimalRead }): ReactNode {
  const { timezone } = useActiveLocation();
  const { manager } = useAccess();
  const canBeRestored = useCacheSelector((cache) => isRestorable(cache, record));
  if (!record.deletedAt) return null;

  const title = formatDeletionDate(record.deletedAt, timezone);
  if (!canBeRestored)
    return <Notice icon={Trash} title={title} message={t("clients.erasure.notice")} />;
  return (
    <Notice
      icon={Trash}
      title={title}
      message={t(manager ? "animals.deleted.readOnly" : "animals.deleted.askManager")}
      trailing={manager && <RestoreButton record={record} />}
    />
  );
}
