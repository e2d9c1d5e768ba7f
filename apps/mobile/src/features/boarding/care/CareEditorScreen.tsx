import { careLinesSchema } from "@faunaday/shared/domains/boarding/schemas/careLines";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { StayRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { useController, useFormState } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";

import { CareLineFields } from "./CareLineFields";
import { useGuestName } from "../stayHooks";

function CareForm({ editor, stay }: { editor: RecordEditor<"stays">; stay: StayRead }): ReactNode {
  const guestName = useGuestName(stay.animalId);
  const form = useRecordForm(editor, careLinesSchema, (record = stay) => ({
    careLines: record.careLines,
  }));
  const { field } = useController({ control: form.control, name: "careLines" });
  const { isSubmitted } = useFormState({ control: form.control });

  async function saveLines(values: Pick<StayRead, "careLines">): Promise<void> {
    await editor.saveMutation(buildUpdateMutation("stays", stay, values));
    showSnackbar(t("boarding.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("round.care.title")}
      subtitle={guestName}
      form={form}
      draftKey={`stay-care:${stay.id}`}
      onSubmit={saveLines}
    >
      <CareLineFields
        guestName={guestName}
        lines={field.value}
        showsErrors={isSubmitted}
        onChange={field.onChange}
      />
      <LabelledValue label={t("boarding.careNotes")} value={stay.careNotes} isParagraph />
    </FormScreen>
  );
}

export function CareEditorScreen({ stayId }: { stayId: string }): ReactNode {
  const editor = useRecordEditor("stays", stayId, ["careLines"]);
  const stay = editor.savedRecord;
  return stay ? <CareForm editor={editor} stay={stay} /> : <NotFoundScreen />;
}
