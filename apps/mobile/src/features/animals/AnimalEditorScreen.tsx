import { buildAnimalCreation } from "@faunaday/shared/actions/animals";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/mutationBuilders";
import { animalSchema, getAnimalInput, type AnimalValues } from "@faunaday/shared/schemas/animal";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor } from "@/stores/useRecordEditor";

import { SEX_OPTIONS, SPECIES_OPTIONS } from "./animalOptions";

interface AnimalEditorScreenProps {
  animalId?: string;
  /** The client of a new animal. Without one, the animal is the organisation's own. */
  clientId?: string;
}

export function AnimalEditorScreen({ animalId, clientId }: AnimalEditorScreenProps): ReactNode {
  const editor = useRecordEditor("animals", animalId);
  const { recordId, savedRecord, initialRecord } = editor;
  const form = useSchemaForm(animalSchema, getAnimalInput(initialRecord));
  const { control } = form;

  async function saveAnimal(values: AnimalValues): Promise<void> {
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("animals", savedRecord, values)
        : buildAnimalCreation({
            id: recordId,
            clientId: initialRecord?.clientId ?? clientId ?? null,
            ...values,
          }),
    );
    showSnackbar(t("animals.saved", { name: values.name }));
    goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(savedRecord ? "animals.edit" : "animals.new")}
      form={form}
      draftKey={`animal:${animalId ?? clientId ?? "new"}`}
      onSubmit={saveAnimal}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t("animals.fields.name")}
          autoFocus={!initialRecord}
        />
        <ChipField
          control={control}
          name="species"
          label={t("animals.fields.species")}
          options={SPECIES_OPTIONS}
        />
        <TextField control={control} name="breed" kind="name" label={t("animals.fields.breed")} />
        <ChipField
          control={control}
          name="sex"
          label={t("animals.fields.sex")}
          options={SEX_OPTIONS}
        />
      </Card>
      <Card>
        <DateTimeField
          control={control}
          name="birthDate"
          mode="date"
          label={t("animals.fields.birthDate")}
          isClearable
        />
        <TextField
          control={control}
          name="weightKg"
          kind="decimal"
          label={t("animals.fields.weightKg")}
        />
        <TextField
          control={control}
          name="microchip"
          kind="code"
          label={t("animals.fields.microchip")}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="alertText"
          icon={TriangleAlert}
          label={t("animals.fields.alertText")}
          hint={t("animals.alertHint")}
        />
        <TextConflictNotice recordId={recordId} field="alertText" />
        <TextField control={control} name="notes" kind="paragraph" label={t("common.notes")} />
        <TextConflictNotice recordId={recordId} field="notes" />
      </Card>
    </FormScreen>
  );
}
