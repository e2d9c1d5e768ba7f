import { buildStayCorrection } from "@faunaday/shared/domains/boarding/actions/stays";
import {
  createStayCorrectionSchema,
  getStayCorrectionInput,
  type StayCorrectionValues,
} from "@faunaday/shared/domains/boarding/schemas/stayCorrection";
import { t } from "@faunaday/shared/i18n/translate";
import type { StayRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FieldRow } from "@/components/forms/FieldRow";
import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { useBoxLocation, useGuestName } from "../stayHooks";

interface StayCorrectionFormProps {
  editor: RecordEditor<"stays">;
  stay: StayRead;
}

function StayCorrectionForm({ editor, stay }: StayCorrectionFormProps): ReactNode {
  const workspace = useWorkspace();
  const { timezone } = useBoxLocation(stay.boxId);
  const name = useGuestName(stay.animalId);
  const form = useRecordForm(
    editor,
    createStayCorrectionSchema(stay, timezone),
    (record = stay) => getStayCorrectionInput(record, timezone),
    { checkedInAt: "arrivalTime", checkedOutAt: "departureTime" },
  );
  const { control } = form;
  const events = stay.checkedOutAt ? (["arrival", "departure"] as const) : (["arrival"] as const);

  async function saveCorrection(values: StayCorrectionValues): Promise<void> {
    await workspace.saveMutations(buildStayCorrection(stay.id, values));
    showSnackbar(t("stayMovements.correction.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("stayMovements.correction.title")}
      subtitle={name}
      form={form}
      draftKey={`stayCorrection:${stay.id}`}
      onSubmit={saveCorrection}
    >
      {events.map((event) => (
        <FieldRow key={event}>
          <DateTimeField
            control={control}
            name={`${event}Date`}
            mode="date"
            label={t(`boarding.editor.${event}Date`)}
          />
          <DateTimeField
            control={control}
            name={`${event}Time`}
            mode="time"
            label={t(`boarding.editor.${event}Time`)}
          />
        </FieldRow>
      ))}
      <TextField
        control={control}
        name="reason"
        label={t("stayMovements.correction.reason")}
        hint={t("stayMovements.correction.reasonHint")}
      />
    </FormScreen>
  );
}

export function StayCorrectionScreen({ stayId }: { stayId: string }): ReactNode {
  const editor = useRecordEditor("stays", stayId, ["checkedInAt", "checkedOutAt"]);
  const stay = editor.savedRecord;
  return stay?.checkedInAt ? (
    <StayCorrectionForm editor={editor} stay={stay} />
  ) : (
    <NotFoundScreen />
  );
}
