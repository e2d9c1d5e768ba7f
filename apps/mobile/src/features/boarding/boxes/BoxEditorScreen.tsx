import {
  calculateRequiredCapacity,
  isOpenStay,
} from "@faunaday/shared/domains/boarding/rules/stays";
import {
  boxSchema,
  isBoxNameTaken,
  type BoxValues,
} from "@faunaday/shared/domains/boarding/schemas/box";
import { listLocationBoxes } from "@faunaday/shared/domains/boarding/selectors/boxes";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildCreateMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import type { ReactNode } from "react";

import { DeleteRecordButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { useNowMs } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { useBoxLocation } from "../stayHooks";

export function BoxEditorScreen({ boxId }: { boxId?: string }): ReactNode {
  const { cache } = useWorkspace();
  const editor = useRecordEditor("boxes", boxId);
  const { recordId, savedRecord, initialRecord } = editor;
  const location = useBoxLocation(boxId);
  const nowMs = useNowMs();
  const stays = useCacheSelector(() => cache.listByField("stays", "boxId", recordId));
  const form = useRecordForm(editor, boxSchema, (record) => ({
    name: record?.name ?? "",
    capacity: String(record?.capacity ?? 1),
    active: record?.active ?? true,
    isGroupArea: record?.isGroupArea ?? false,
  }));
  const { control } = form;

  function findConflict({
    name,
    capacity,
  }: BoxValues): { field: keyof BoxValues; message: string } | undefined {
    const otherBoxes = listLocationBoxes(cache, location.id).filter(({ id }) => id !== recordId);
    if (name !== savedRecord?.name && isBoxNameTaken(name, otherBoxes))
      return { field: "name", message: t("boarding.boxes.nameTaken") };

    const requiredCapacity = calculateRequiredCapacity(stays.filter(isOpenStay), {
      ...location,
      nowMs,
    });
    if (savedRecord && capacity < savedRecord.capacity && capacity < requiredCapacity)
      return {
        field: "capacity",
        message: t("boarding.boxes.capacityTooLow", { capacity: requiredCapacity }),
      };
    return undefined;
  }

  async function saveBox(values: BoxValues): Promise<false | void> {
    const conflict = findConflict(values);
    if (conflict) {
      form.setError(conflict.field, { message: conflict.message });
      return false;
    }
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("boxes", savedRecord, values)
        : buildCreateMutation("boxes", { ...values, id: recordId, locationId: location.id }, {}),
    );
    showSnackbar(t("boarding.boxes.saved", { name: values.name }));
    goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;

  return (
    <FormScreen
      title={t(savedRecord ? "boarding.boxes.edit" : "boarding.boxes.new")}
      form={form}
      draftKey={`box:${boxId ?? "new"}`}
      headerAction={
        savedRecord &&
        stays.length === 0 && (
          <DeleteRecordButton
            collection="boxes"
            recordId={recordId}
            form={form}
            title={t("boarding.boxes.deleteTitle", { name: savedRecord.name })}
            message={t("boarding.boxes.deleteMessage")}
          />
        )
      }
      onSubmit={saveBox}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t("boarding.boxes.name")}
        placeholder={t("boarding.boxes.namePlaceholder")}
        autoFocus={!initialRecord}
      />
      <TextField
        control={control}
        name="capacity"
        kind="integer"
        label={t("boarding.boxes.capacity")}
        hint={t("boarding.boxes.capacityHint")}
      />
      <Card>
        <SwitchField
          control={control}
          name="isGroupArea"
          label={t("boarding.boxes.groupArea")}
          description={t("boarding.boxes.groupAreaHint")}
        />
        {initialRecord && (
          <SwitchField
            control={control}
            name="active"
            label={t("boarding.boxes.active")}
            description={t("boarding.boxes.activeHint")}
          />
        )}
      </Card>
    </FormScreen>
  );
}
