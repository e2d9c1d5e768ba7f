import { listDisplayWeekdays } from "@faunaday/shared/domains/identity/formatters/hours";
import {
  getMemberScheduleInput,
  memberScheduleSchema,
  type MemberScheduleValues,
} from "@faunaday/shared/domains/identity/schemas/memberSchedule";
import { t } from "@faunaday/shared/i18n/translate";
import { buildUpdateMutation } from "@faunaday/shared/offline/queue/mutationBuilders";
import type { MembershipRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { FieldError } from "@/components/forms/Field";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { showSnackbar } from "@/stores/feedback";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";
import { useActiveLocation } from "@/stores/workspace";

import { WorkingDayFields } from "./WorkingDayFields";

interface ScheduleFormProps {
  member: MembershipRead;
  editor: RecordEditor<"memberships">;
}

function ScheduleForm({ member, editor }: ScheduleFormProps): ReactNode {
  const location = useActiveLocation();
  const form = useRecordForm(
    editor,
    memberScheduleSchema,
    (record = member) => getMemberScheduleInput(record, location),
    { workingHours: "rules" },
  );
  const { control } = form;
  const hasWorkingHours = useWatch({ control, name: "hasWorkingHours" });
  const { field, fieldState } = useController({ control, name: "rules" });

  async function saveSchedule(values: MemberScheduleValues): Promise<void> {
    await editor.saveMutation(buildUpdateMutation("memberships", member, values));
    showSnackbar(t("settings.saved"));
    goBack();
  }

  return (
    <FormScreen
      title={t("staff.schedule.title")}
      subtitle={member.displayName}
      form={form}
      draftKey={`member-schedule:${member.id}`}
      onSubmit={saveSchedule}
    >
      <Card>
        <SwitchField
          control={control}
          name="takesAppointments"
          label={t("staff.schedule.takesAppointments")}
          description={t("staff.schedule.takesAppointmentsDescription")}
        />
        <SwitchField
          control={control}
          name="hasWorkingHours"
          label={t("staff.schedule.hasWorkingHours")}
          description={t("staff.schedule.hasWorkingHoursDescription")}
        />
      </Card>
      {hasWorkingHours && (
        <>
          <FieldError message={fieldState.error?.message} />
          <ListCard>
            {listDisplayWeekdays().map((weekday) => (
              <WorkingDayFields
                key={weekday}
                weekday={weekday}
                rules={field.value}
                onChange={field.onChange}
              />
            ))}
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}

export function MemberScheduleScreen({ membershipId }: { membershipId: string }): ReactNode {
  const editor = useRecordEditor("memberships", membershipId, [
    "takesAppointments",
    "workingHours",
  ]);
  const member = editor.savedRecord;
  return member?.status === "active" ? (
    <ScheduleForm member={member} editor={editor} />
  ) : (
    <NotFoundScreen />
  );
}
