import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { LabelledValue } from "@/components/ui/LabelledValue";

import { TextConflictNotice } from "./TextConflictNotice";

/** A record's notes and their text conflicts. Renders nothing without either. */
export function NotesCard({ record }: { record: { id: string; notes: string } }): ReactNode {
  return (
    <>
      {record.notes !== "" && (
        <Card>
          <LabelledValue label={t("common.notes")} value={record.notes} isParagraph />
        </Card>
      )}
      <TextConflictNotice recordId={record.id} field="notes" />
    </>
  );
}
