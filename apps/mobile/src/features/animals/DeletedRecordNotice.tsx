import { formatDate } from "@faunaday/shared/formatters/dates";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AnimalRead, ClientRead } from "@faunaday/shared/types/api";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { Notice } from "@/components/ui/Notice";
import { useAccess } from "@/stores/access";
import { useActiveLocation } from "@/stores/workspace";

import { RestoreButton } from "./RestoreButton";

export function formatDeletionDate(deletedAt: string, timezone: string): string {
  const date = formatDate(toLocalDate(deletedAt, timezone), "dayMonthYear");
  return t("animals.deleted.notice", { date });
}

/** The notice on a soft-deleted client or animal. Renders nothing for an active record. */
export function DeletedRecordNotice({ record }: { record: ClientRead | AnimalRead }): ReactNode {
  const { timezone } = useActiveLocation();
  const canRestore = useAccess().manager;
  if (!record.deletedAt) return null;

  return (
    <Notice
      icon={Trash}
      title={formatDeletionDate(record.deletedAt, timezone)}
      message={t(canRestore ? "animals.deleted.readOnly" : "animals.deleted.askManager")}
      trailing={canRestore && <RestoreButton record={record} />}
    />
  );
}
