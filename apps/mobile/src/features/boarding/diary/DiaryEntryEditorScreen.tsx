import {
  createDiaryEntrySchema,
  diaryCategoryField,
  type DiaryEntryValues,
} from "@faunaday/shared/domains/boarding/schemas/diaryEntry";
import { addMedia } from "@faunaday/shared/domains/records/actions/media";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildCreateMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import { resolveInstant } from "@faunaday/shared/time/resolveInstant";
import { getCurrentInstant, toClockTime, toLocalDate } from "@faunaday/shared/time/time";
import type { DiaryCategory, StayRead } from "@faunaday/shared/types/api";
import { useState, type ReactNode } from "react";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { DeleteRecordButton } from "@/components/forms/DeleteRecordButton";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { showSnackbar } from "@/stores/feedback";
import { useRecord } from "@/stores/records";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { DiaryPhotoField } from "./DiaryPhotoField";
import { useCanEditEntry } from "./useCanEditEntry";
import { useBoxLocation } from "../stayHooks";

const CATEGORY_OPTIONS = diaryCategoryField.options.map((category) => ({
  value: category,
  label: t(`boarding.diary.categories.${category}`),
}));

interface DiaryEntryFormProps {
  editor: RecordEditor<"diaryEntries">;
  stay: StayRead;
  category: DiaryCategory;
}

function DiaryEntryForm({ editor, stay, category }: DiaryEntryFormProps): ReactNode {
  const workspace = useWorkspace();
  const { timezone } = useBoxLocation(stay.boxId);
  const { recordId, savedRecord, initialRecord } = editor;
  const animal = useRecord("animals", stay.animalId);
  const canEdit = useCanEditEntry(savedRecord);
  const [defaultTime] = useState(() => stay.checkedOutAt ?? getCurrentInstant());
  const initialTime = initialRecord?.at ?? defaultTime;
  const form = useRecordForm(
    editor,
    createDiaryEntrySchema(stay, timezone, savedRecord),
    (record) => ({
      category: record?.category ?? category,
      text: record?.text ?? "",
      date: toLocalDate(record?.at ?? defaultTime, timezone),
      clockTime: toClockTime(record?.at ?? defaultTime, timezone),
      mediaId: record?.mediaId ?? null,
      pickedPhoto: null,
    }),
    { at: "date" },
  );
  const { control } = form;
  const mediaTarget = { animalId: stay.animalId, stayId: stay.id };

  async function saveEntry({
    date,
    clockTime,
    pickedPhoto,
    ...values
  }: DiaryEntryValues): Promise<false | void> {
    const at = resolveInstant(date, clockTime, timezone, initialTime);
    if (at !== initialTime && at > getCurrentInstant()) {
      form.setError("clockTime", { message: t("boarding.diary.futureTime") });
      return false;
    }
    if (pickedPhoto) await addMedia(workspace, [pickedPhoto], mediaTarget);
    const fields = { ...values, at, mediaId: pickedPhoto?.id ?? values.mediaId };
    const mutation = savedRecord
      ? buildUpdateMutation("diaryEntries", savedRecord, fields)
      : buildCreateMutation(
          "diaryEntries",
          {
            ...fields,
            id: recordId,
            stayId: stay.id,
            roundResult: initialRecord?.roundResult ?? null,
          },
          { authorId: workspace.userId },
        );
    // A corrected entry keeps its queue position, unless it depends on a new photo.
    await (pickedPhoto ? editor.saveMutation(undefined, mutation) : editor.saveMutation(mutation));
    showSnackbar(t("boarding.diary.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t(savedRecord ? "boarding.diary.editEntry" : "boarding.diary.newEntry")}
      subtitle={animal?.name}
      form={form}
      draftKey={`diary-entry:${initialRecord?.id ?? stay.id}`}
      disabledReason={canEdit ? undefined : t("boarding.diary.authorOnly")}
      headerAction={
        savedRecord &&
        canEdit && (
          <DeleteRecordButton
            collection="diaryEntries"
            recordId={recordId}
            form={form}
            title={t("boarding.diary.deleteTitle")}
            message={t("boarding.diary.deleteMessage")}
          />
        )
      }
      onSubmit={saveEntry}
    >
      <ChipField
        control={control}
        name="category"
        label={t("boarding.diary.category")}
        options={CATEGORY_OPTIONS}
      />
      <TextField
        control={control}
        name="text"
        kind="paragraph"
        label={t("boarding.diary.text")}
        placeholder={t("boarding.diary.textPlaceholder")}
        autoFocus={!initialRecord}
      />
      <TextConflictNotice recordId={recordId} field="text" />
      <DiaryPhotoField form={form} target={mediaTarget} />
      <FieldRow>
        <DateTimeField control={control} name="date" mode="date" label={t("common.date")} />
        <DateTimeField
          control={control}
          name="clockTime"
          mode="time"
          label={t("boarding.diary.time")}
        />
      </FieldRow>
    </FormScreen>
  );
}

interface DiaryEntryEditorScreenProps {
  entryId?: string;
  /** The stay and category of a new entry. */
  stayId?: string;
  category?: DiaryCategory;
}

export function DiaryEntryEditorScreen({
  entryId,
  stayId,
  category = "note",
}: DiaryEntryEditorScreenProps): ReactNode {
  const editor = useRecordEditor("diaryEntries", entryId);
  const stay = useRecord("stays", editor.initialRecord?.stayId ?? stayId);
  return stay ? (
    <DiaryEntryForm editor={editor} stay={stay} category={category} />
  ) : (
    <NotFoundScreen />
  );
}
