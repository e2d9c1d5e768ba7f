import { buildHealthRecordCreation } from "@faunaday/shared/domains/records/actions/health";
import {
  createHealthRecordSchema,
  getHealthRecordInput,
  getRenewalInput,
  type HealthRecordValues,
} from "@faunaday/shared/domains/records/schemas/health";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildDeleteMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";

import { DeleteButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { ListCard } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";

import { HealthRecordFields } from "./HealthRecordFields";
import { useNewLineParameters } from "./useNewLineParameters";

interface HealthRecordEditorScreenProps {
  healthRecordId?: string;
  /** The animal of a new record. */
  animalId?: string;
  /** The dose that a new record renews. It prefills the kind, the name and the interval. */
  previousDoseId?: string;
  /** Prefills the name of a first dose. */
  name?: string;
}

export function HealthRecordEditorScreen({
  healthRecordId,
  animalId,
  previousDoseId,
  name,
}: HealthRecordEditorScreenProps): ReactNode {
  const editor = useRecordEditor("healthRecords", healthRecordId);
  const { recordId, savedRecord, initialRecord } = editor;
  const animal = useRecord("animals", initialRecord?.animalId ?? animalId);
  const previousDose = useRecord("healthRecords", previousDoseId);
  const today = useToday();
  const { visitReportId, date } = useNewLineParameters();
  const form = useRecordForm(
    editor,
    createHealthRecordSchema(today, { birthDate: animal?.birthDate, savedRecord }),
    (record) =>
      previousDose
        ? getRenewalInput(today, previousDose)
        : getHealthRecordInput(date, record ?? { name }),
  );
  if (!animal) return <NotFoundScreen />;

  const saveRecord = async (values: HealthRecordValues): Promise<void> => {
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("healthRecords", savedRecord, values)
        : buildHealthRecordCreation({
            id: recordId,
            animalId: animal.id,
            visitReportId,
            ...values,
          }),
    );
    if (!visitReportId) showSnackbar(t("health.saved", { name: values.name }));
    goBack();
  };

  return (
    <FormScreen
      title={t(savedRecord ? "health.edit" : "health.new")}
      form={form}
      draftKey={`healthRecord:${healthRecordId ?? `${animal.id}:${previousDoseId ?? visitReportId ?? "new"}`}`}
      headerAction={
        savedRecord && (
          <DeleteButton
            title={t("health.deleteTitle")}
            message={t("health.deleteMessage")}
            form={form}
            onDelete={() => editor.saveMutation(buildDeleteMutation("healthRecords", recordId))}
          />
        )
      }
      onSubmit={saveRecord}
    >
      <ListCard>
        <AnimalListItem animal={animal} />
      </ListCard>
      <HealthRecordFields form={form} animal={animal} isReportLine={visitReportId !== null} />
      <TextConflictNotice recordId={recordId} field="notes" />
    </FormScreen>
  );
}
