import {
  createTreatmentTypeSchema,
  TREATMENT_MINUTES_LIMITS,
  type TreatmentTypeValues,
} from "@faunaday/shared/domains/identity/schemas/settings";
import { isTreatmentTypeInUse } from "@faunaday/shared/domains/scheduling/selectors/usage";
import { formatDuration } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import {
  buildCreateMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import { minBy } from "es-toolkit";
import type { ReactNode } from "react";

import { ChipField } from "@/components/forms/ChipField";
import { DeleteRecordButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { StepperField } from "@/components/forms/StepperField";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";
import { treatmentColors } from "@/theme/tokens";

import { TreatmentColorField } from "./TreatmentColorField";

const COMMON_MINUTES = [15, 30, 45, 60, 90, 120];

function getNewTreatmentTypeInput(cache: RecordCache): TreatmentTypeValues {
  const leastUsedColor = minBy(
    treatmentColors,
    (colorHex) => cache.listByField("treatmentTypes", "colorHex", colorHex).length,
  );
  return {
    name: "",
    colorHex: leastUsedColor,
    defaultMinutes: 30,
    active: true,
    isBookableOnline: true,
  };
}

export function TreatmentTypeEditorScreen({
  treatmentTypeId,
}: {
  treatmentTypeId?: string;
}): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const editor = useRecordEditor("treatmentTypes", treatmentTypeId);
  const { recordId, savedRecord, initialRecord } = editor;
  const isInUse = useCacheSelector((cache) => isTreatmentTypeInUse(cache, recordId));
  const form = useRecordForm(
    editor,
    createTreatmentTypeSchema(workspace.cache, savedRecord),
    (record) => record ?? getNewTreatmentTypeInput(workspace.cache),
  );
  const { control } = form;

  async function saveTreatmentType(values: TreatmentTypeValues): Promise<void> {
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("treatmentTypes", savedRecord, values)
        : buildCreateMutation("treatmentTypes", { id: recordId, ...values }, {}),
    );
    showSnackbar(t("settings.saved"));
    goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  return (
    <FormScreen
      title={t(savedRecord ? "settings.treatments.edit" : "settings.treatments.new")}
      form={form}
      draftKey={`treatmentType:${treatmentTypeId ?? "new"}`}
      headerAction={
        savedRecord &&
        !isInUse && (
          <DeleteRecordButton
            collection="treatmentTypes"
            recordId={recordId}
            title={t("settings.treatments.deleteTitle", { name: savedRecord.name })}
            message={t("settings.treatments.deleteMessage")}
            form={form}
          />
        )
      }
      onSubmit={saveTreatmentType}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t("settings.treatments.name")}
          isLast
          autoFocus={!initialRecord}
        />
        <TreatmentColorField control={control} name="colorHex" />
      </Card>
      <Card>
        <StepperField
          {...TREATMENT_MINUTES_LIMITS}
          control={control}
          name="defaultMinutes"
          label={t("settings.treatments.duration")}
          step={5}
          formatValue={formatDuration}
        />
        <ChipField
          control={control}
          name="defaultMinutes"
          label={t("settings.treatments.commonDurations")}
          isGrid
          options={COMMON_MINUTES.map((value) => ({ value, label: formatDuration(value) }))}
        />
      </Card>
      {organisation.isOnlineBookingEnabled && (
        <Card>
          <SwitchField
            control={control}
            name="isBookableOnline"
            label={t("settings.treatments.bookableOnline")}
            description={t("settings.treatments.bookableOnlineHint")}
          />
        </Card>
      )}
      {initialRecord && (
        <Card>
          <SwitchField
            control={control}
            name="active"
            label={t("settings.treatments.active")}
            description={t("settings.treatments.activeHint")}
          />
        </Card>
      )}
      {isInUse && <Text variant="secondary">{t("settings.treatments.inUse")}</Text>}
    </FormScreen>
  );
}
