import {
  buildWeightEntryDeletion,
  buildWeightEntryUpdate,
  buildWeightRecording,
} from "@faunaday/shared/domains/records/actions/health";
import {
  createWeightEntrySchema,
  getWeightEntryInput,
  type WeightEntryValues,
} from "@faunaday/shared/domains/records/schemas/health";
import { listWeightEntries } from "@faunaday/shared/domains/records/selectors/health";
import { formatWeight } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import { formatInstant } from "@faunaday/shared/time/time";
import type { ReactNode } from "react";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { DeleteButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { WeightField } from "@/components/forms/WeightField";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { useConfirmWeight } from "@/features/animals/useConfirmWeight";
import { useNowMs, useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWeightUnit, useWorkspace } from "@/stores/workspace";

import { useNewLineParameters } from "./useNewLineParameters";

interface WeightEntryEditorScreenProps {
  weightEntryId?: string;
  /** The animal of a new entry. */
  animalId?: string;
}

export function WeightEntryEditorScreen({
  weightEntryId,
  animalId,
}: WeightEntryEditorScreenProps): ReactNode {
  const editor = useRecordEditor("weightEntries", weightEntryId);
  const { recordId, savedRecord, initialRecord } = editor;
  const { cache } = useWorkspace();
  const animal = useRecord("animals", initialRecord?.animalId ?? animalId);
  const today = useToday();
  const nowMs = useNowMs();
  // An entry without a time could not be ordered among the weighings of a litter.
  const hasTimedWeights = useCacheSelector(
    () =>
      animal !== undefined &&
      listWeightEntries(cache, animal.id).some(({ measuredAt }) => measuredAt),
  );
  const weightUnit = useWeightUnit();
  const confirmWeight = useConfirmWeight();
  const { visitReportId, date } = useNewLineParameters();
  const form = useRecordForm(
    editor,
    createWeightEntrySchema(today, { birthDate: animal?.birthDate, savedRecord }),
    (record) => getWeightEntryInput(date, record, weightUnit),
  );
  if (!animal) return <NotFoundScreen />;

  const saveEntry = async (values: WeightEntryValues): Promise<false | void> => {
    const isWeightChanged = values.weightKg !== savedRecord?.weightKg;
    if (isWeightChanged && !(await confirmWeight(animal, { id: recordId, ...values })))
      return false;
    await editor.saveMutation(
      savedRecord
        ? buildWeightEntryUpdate(cache, savedRecord, values)
        : buildWeightRecording(cache, {
            id: recordId,
            animalId: animal.id,
            visitReportId,
            ...(hasTimedWeights &&
              values.measuredOn === today && { measuredAt: formatInstant(nowMs) }),
            ...values,
          }),
    );
    if (!visitReportId) showSnackbar(t("health.weight.saved"));
    goBack();
  };

  return (
    <FormScreen
      title={t(savedRecord ? "health.weight.edit" : "health.weight.record")}
      form={form}
      draftKey={`weightEntry:${weightEntryId ?? visitReportId ?? animal.id}`}
      headerAction={
        savedRecord && (
          <DeleteButton
            title={t("health.weight.deleteTitle")}
            message={t("health.weight.deleteMessage")}
            form={form}
            onDelete={() => editor.saveMutation(buildWeightEntryDeletion(cache, savedRecord))}
          />
        )
      }
      onSubmit={saveEntry}
    >
      <ListCard>
        <AnimalListItem animal={animal} />
      </ListCard>
      <Card>
        <WeightField
          control={form.control}
          name="weightKg"
          hint={
            !savedRecord && animal.weightKg !== null
              ? t("health.weight.lastWeight", { weight: formatWeight(animal.weightKg, weightUnit) })
              : undefined
          }
          autoFocus={!initialRecord}
        />
        <DateTimeField
          control={form.control}
          name="measuredOn"
          mode="date"
          label={t("health.weight.measuredOn")}
        />
      </Card>
    </FormScreen>
  );
}
