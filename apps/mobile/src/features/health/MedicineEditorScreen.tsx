import { buildMedicineCreation } from "@faunaday/shared/domains/records/actions/health";
import {
  createMedicineSchema,
  getMedicineInput,
  type MedicineValues,
} from "@faunaday/shared/domains/records/schemas/medicine";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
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
import { AnimalAlert } from "@/features/animals/AnimalAlert";
import { useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWeightUnit } from "@/stores/workspace";

import { MedicineFields } from "./MedicineFields";
import { useNewLineParameters } from "./useNewLineParameters";

interface MedicineEditorScreenProps {
  medicineId?: string;
  /** Prefills the name of a new medicine. */
  name?: string;
}

export function MedicineEditorScreen({ medicineId, name }: MedicineEditorScreenProps): ReactNode {
  const editor = useRecordEditor("medicines", medicineId);
  const { recordId, savedRecord, initialRecord } = editor;
  const parameters = useNewLineParameters();
  const report = useRecord("visitReports", (initialRecord ?? parameters).visitReportId);
  const animal = useRecord("animals", report?.animalId);
  const weightUnit = useWeightUnit();
  const startsOn = initialRecord?.startsOn ?? parameters.date;
  const form = useRecordForm(editor, createMedicineSchema(startsOn), (record) =>
    getMedicineInput(record ?? { name }),
  );
  if (!report || !animal) return <NotFoundScreen />;

  const saveMedicine = async ({ isOngoing, ...values }: MedicineValues): Promise<void> => {
    const fields = { ...values, endsOn: isOngoing ? null : values.endsOn };
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("medicines", savedRecord, fields)
        : buildMedicineCreation({
            id: recordId,
            animalId: animal.id,
            visitReportId: report.id,
            startsOn,
            ...fields,
          }),
    );
    goBack();
  };

  return (
    <FormScreen
      title={t(savedRecord ? "health.medicines.edit" : "health.medicines.new")}
      subtitle={joinDetails(
        animal.name,
        animal.weightKg !== null && formatWeight(animal.weightKg, weightUnit),
      )}
      form={form}
      draftKey={`medicine:${medicineId ?? `${report.id}:${name ?? ""}`}`}
      headerAction={
        savedRecord && (
          <DeleteButton
            title={t("health.medicines.deleteTitle")}
            message={t("health.medicines.deleteMessage")}
            form={form}
            onDelete={() => editor.saveMutation(buildDeleteMutation("medicines", recordId))}
          />
        )
      }
      onSubmit={saveMedicine}
    >
      <AnimalAlert animal={animal} />
      <MedicineFields form={form} animal={animal} startsOn={startsOn} />
    </FormScreen>
  );
}
