import {
  buildPlanCreation,
  buildPlanUpdate,
} from "@faunaday/shared/domains/clinical/actions/treatmentPlans";
import {
  MAX_PLANNED_SESSIONS,
  treatmentPlanSchema,
  type TreatmentPlanValues,
} from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import { t } from "@faunaday/shared/i18n/translate";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { StepperField } from "@/components/forms/StepperField";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { showSnackbar } from "@/stores/feedback";
import { useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { MeasureFields } from "./measures/MeasureFields";

const DEFAULT_PLANNED_SESSIONS = 6;

interface PlanEditorScreenProps {
  planId?: string;
  /** The animal of a new plan. */
  animalId?: string;
}

export function PlanEditorScreen({ planId, animalId }: PlanEditorScreenProps): ReactNode {
  const { cache } = useWorkspace();
  const editor = useRecordEditor("treatmentPlans", planId);
  const { recordId, savedRecord, initialRecord } = editor;
  const animal = useRecord("animals", initialRecord?.animalId ?? animalId);
  const form = useRecordForm(editor, treatmentPlanSchema, (record) => ({
    goal: record?.goal ?? "",
    plannedSessions: record?.plannedSessions ?? DEFAULT_PLANNED_SESSIONS,
    referringVet: record?.referringVet ?? "",
    consentOn: record?.consentOn ?? "",
    homeExercises: record?.homeExercises ?? "",
    measures: record?.measures ?? [],
  }));
  if (!animal) return <NotFoundScreen />;

  const savePlan = async (values: TreatmentPlanValues): Promise<void> => {
    await editor.saveMutation(
      savedRecord
        ? buildPlanUpdate(cache, savedRecord, values)
        : buildPlanCreation({ id: recordId, animalId: animal.id, ...values }),
    );
    showSnackbar(t("treatmentPlans.saved"));
    if (planId) goBack();
    else router.replace(`/treatment-plans/${recordId}`);
  };

  return (
    <FormScreen
      title={t(savedRecord ? "treatmentPlans.edit" : "treatmentPlans.new")}
      form={form}
      draftKey={`treatmentPlan:${planId ?? animal.id}`}
      onSubmit={savePlan}
    >
      <ListCard>
        <AnimalListItem animal={animal} />
      </ListCard>
      <Card>
        <TextField
          control={form.control}
          name="goal"
          kind="paragraph"
          label={t("treatmentPlans.goal")}
          hint={t("treatmentPlans.goalHint", { name: animal.name })}
          autoFocus={!initialRecord}
        />
        <TextConflictNotice recordId={recordId} field="goal" />
      </Card>
      <Card>
        <StepperField
          control={form.control}
          name="plannedSessions"
          label={t("treatmentPlans.plannedSessions")}
          minimum={1}
          maximum={MAX_PLANNED_SESSIONS}
        />
      </Card>
      <MeasureFields form={form} planId={recordId} />
      <Card>
        <TextField
          control={form.control}
          name="homeExercises"
          kind="paragraph"
          label={t("treatmentPlans.exercises.title")}
          hint={t("treatmentPlans.exercises.hint")}
        />
        <TextConflictNotice recordId={recordId} field="homeExercises" />
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="referringVet"
          kind="name"
          label={t("treatmentPlans.referral.vet")}
          isLast
        />
        <DateTimeField
          control={form.control}
          name="consentOn"
          mode="date"
          label={t("treatmentPlans.referral.consentOn")}
          isClearable
        />
      </Card>
    </FormScreen>
  );
}
