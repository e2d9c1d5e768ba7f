import { buildAnimalCreation } from "@faunaday/shared/domains/records/actions/animals";
import {
  buildBirthDatePatches,
  buildDailyWeightRecording,
} from "@faunaday/shared/domains/records/actions/health";
import { isSexEligible } from "@faunaday/shared/domains/records/rules/ancestry";
import {
  createAnimalSchema,
  getAnimalInput,
  type AnimalValues,
} from "@faunaday/shared/domains/records/schemas/animal";
import { listParentRoles } from "@faunaday/shared/domains/records/selectors/animals";
import { findDuplicateAnimal } from "@faunaday/shared/domains/records/selectors/duplicates";
import { formatClientName } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { Mutation } from "@faunaday/shared/offline/queue/mutation";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import { pick } from "es-toolkit";
import { router } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { WeightField } from "@/components/forms/WeightField";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWeightUnit, useWorkspace } from "@/stores/workspace";

import { AnimalDetailFields } from "./AnimalDetailFields";
import { SEX_OPTIONS, SPECIES_OPTIONS } from "./animalOptions";
import { DuplicateMicrochipNotice } from "./DuplicateMicrochipNotice";
import { useConfirmWeight } from "./useConfirmWeight";

/** The form has no inputs for these fields, but must preserve them from a rejected creation. */
const RELATIONSHIP_FIELDS = ["clientId", "damId", "sireId", "litterId", "isExternal"] as const;

interface AnimalEditorScreenProps {
  animalId?: string;
  /** The client of a new animal. Without one, the animal is the organisation's own. */
  clientId?: string;
}

export function AnimalEditorScreen({ animalId, clientId }: AnimalEditorScreenProps): ReactNode {
  const editor = useRecordEditor("animals", animalId);
  const { recordId, savedRecord, initialRecord } = editor;
  const { cache } = useWorkspace();
  const client = useRecord("clients", initialRecord?.clientId ?? clientId);
  const today = useToday();
  const weightUnit = useWeightUnit();
  const confirmWeight = useConfirmWeight();
  const form = useRecordForm(editor, createAnimalSchema(today, savedRecord), (record) =>
    getAnimalInput(record, weightUnit),
  );
  const { control } = form;
  const microchip = useWatch({ control, name: "microchip" });
  const duplicate = useCacheSelector((cache) =>
    findDuplicateAnimal(cache, { id: recordId, microchip }),
  );

  function buildAnimalSave(values: AnimalValues): Mutation | undefined {
    if (savedRecord)
      return buildUpdateMutation("animals", savedRecord, values, {
        otherPatches: buildBirthDatePatches(cache, savedRecord, values.birthDate),
      });
    return buildAnimalCreation({
      id: recordId,
      clientId: clientId ?? null,
      ...(initialRecord && pick(initialRecord, RELATIONSHIP_FIELDS)),
      ...values,
    });
  }

  /** Also creates a weight entry, so that the animal's weight matches its chart. */
  function buildWeightLogging({ weightKg }: AnimalValues): Mutation | undefined {
    if (weightKg === null || weightKg === initialRecord?.weightKg) return undefined;
    return buildDailyWeightRecording(cache, { animalId: recordId, measuredOn: today, weightKg });
  }

  async function saveAnimal(values: AnimalValues): Promise<false | void> {
    const brokenRole = listParentRoles(cache, recordId).find(
      (role) => !isSexEligible(role, values.sex),
    );
    if (brokenRole && values.sex !== savedRecord?.sex) {
      form.setError("sex", { message: t(`animals.validation.parentSex.${brokenRole}`) });
      return false;
    }
    const { weightKg } = values;
    if (weightKg !== null && weightKg !== initialRecord?.weightKg) {
      const animal = { id: recordId, ...values };
      if (!(await confirmWeight(animal, { weightKg, measuredOn: today }))) return false;
    }
    await editor.saveMutation(buildAnimalSave(values), buildWeightLogging(values));
    const openAction = {
      label: t("animals.open"),
      onPress: () => router.push(`/animals/${recordId}`),
    };
    showSnackbar(t("animals.saved", { name: values.name }), savedRecord ? undefined : openAction);
    goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(savedRecord ? "animals.edit" : "animals.new")}
      subtitle={formatClientName(client)}
      form={form}
      draftKey={`animal:${animalId ?? clientId ?? "new"}`}
      submitLabel={t(duplicate ? "clients.duplicates.saveAnyway" : "common.save")}
      summary={
        duplicate && (
          <Text variant="label" color="warningText">
            {t("animals.microchipInUse")}
          </Text>
        )
      }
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
          isGrid
        />
        <TextField control={control} name="breed" kind="name" label={t("animals.fields.breed")} />
        <ChipField
          control={control}
          name="sex"
          label={t("animals.fields.sex")}
          options={SEX_OPTIONS}
          isGrid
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
        <WeightField control={control} name="weightKg" />
        <TextField
          control={control}
          name="microchip"
          kind="code"
          label={t("animals.fields.microchip")}
        />
        {duplicate && <DuplicateMicrochipNotice duplicate={duplicate} />}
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
      <AnimalDetailFields form={form} isDeceased={Boolean(initialRecord?.deceasedOn)} />
    </FormScreen>
  );
}
