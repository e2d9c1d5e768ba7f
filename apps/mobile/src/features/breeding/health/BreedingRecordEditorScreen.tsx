import {
  createBreedingRecordSchema,
  getBreedingRecordInput,
  type BreedingRecordValues,
} from "@faunaday/shared/domains/breeding/schemas/breedingRecord";
import { buildHealthRecordCreation } from "@faunaday/shared/domains/records/actions/health";
import type { BreedingKind } from "@faunaday/shared/domains/records/rules/health";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { AnimalRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { DeleteRecordButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useRecord } from "@/stores/records";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";

interface BreedingRecordFormProps {
  kind: BreedingKind;
  animal: AnimalRead;
  editor: RecordEditor<"healthRecords">;
}

function BreedingRecordForm({ kind, animal, editor }: BreedingRecordFormProps): ReactNode {
  const today = useToday();
  const { recordId, savedRecord, initialRecord } = editor;
  const form = useRecordForm(editor, createBreedingRecordSchema(animal, today), (record) =>
    getBreedingRecordInput(kind, today, record),
  );
  const { control } = form;

  async function saveRecord(values: BreedingRecordValues): Promise<void> {
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("healthRecords", savedRecord, values)
        : buildHealthRecordCreation({ id: recordId, animalId: animal.id, kind, ...values }),
    );
    showSnackbar(t(`breedingHealth.${kind}.saved`));
    goBack();
  }

  return (
    <FormScreen
      title={t(`breedingHealth.${kind}.${savedRecord ? "edit" : "add"}`)}
      subtitle={animal.name}
      form={form}
      draftKey={`${kind}:${initialRecord?.id ?? animal.id}`}
      headerAction={
        savedRecord && (
          <DeleteRecordButton
            collection="healthRecords"
            recordId={recordId}
            form={form}
            title={t(`breedingHealth.${kind}.deleteTitle`)}
            message={t("breedingHealth.deleteMessage", { name: animal.name })}
          />
        )
      }
      onSubmit={saveRecord}
    >
      <Card>
        {kind === "health_test" && (
          <>
            <TextField
              control={control}
              name="name"
              label={t("breedingHealth.testName")}
              autoFocus={!initialRecord}
            />
            <TextField
              control={control}
              name="result"
              label={t("breedingHealth.result")}
              hint={t("breedingHealth.resultHint")}
            />
          </>
        )}
        <DateTimeField
          control={control}
          name="givenOn"
          mode="date"
          label={t(`breedingHealth.${kind}.date`)}
        />
        <TextField control={control} name="notes" kind="paragraph" label={t("common.notes")} />
        <TextConflictNotice recordId={recordId} field="notes" />
      </Card>
    </FormScreen>
  );
}

/** The form of a heat or of a health test. */
export function BreedingRecordEditorScreen({
  kind,
  healthRecordId,
  animalId,
}: {
  kind: BreedingKind;
  healthRecordId?: string;
  animalId?: string;
}): ReactNode {
  const editor = useRecordEditor("healthRecords", healthRecordId);
  const animal = useRecord("animals", editor.initialRecord?.animalId ?? animalId);
  return animal ? (
    <BreedingRecordForm kind={kind} animal={animal} editor={editor} />
  ) : (
    <NotFoundScreen />
  );
}
