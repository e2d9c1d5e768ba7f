import {
  getStaffShortName,
  listActiveStaff,
} from "@faunaday/shared/domains/identity/selectors/staff";
import {
  getTimeOffInput,
  getTimeOffInterval,
  timeOffSchema,
  WHOLE_LOCATION,
  type TimeOffValues,
} from "@faunaday/shared/domains/scheduling/schemas/timeOff";
import { listAppointmentsDuringTimeOff } from "@faunaday/shared/domains/scheduling/selectors/reassignment";
import { t } from "@faunaday/shared/i18n/translate";
import {
  buildCreateMutation,
  buildUpdateMutation,
} from "@faunaday/shared/offline/queue/mutationBuilders";
import { getDateInterval } from "@faunaday/shared/time/intervals";
import { formatInstant } from "@faunaday/shared/time/time";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { ChipField } from "@/components/forms/ChipField";
import { DateTimeField } from "@/components/forms/DateTimeField";
import { DeleteRecordButton } from "@/components/forms/DeleteRecordButton";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useRecordForm } from "@/components/forms/useRecordForm";
import type { SchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useAccess } from "@/stores/access";
import { useNowMs, useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import { TimeOffSummaryScreen } from "./TimeOffSummaryScreen";

function TimeOffPeriodFields({
  form,
}: {
  form: SchemaForm<TimeOffValues, TimeOffValues>;
}): ReactNode {
  const { control } = form;
  const isAllDay = useWatch({ control, name: "isAllDay" });

  function extendEndDate(startDate: string): void {
    if (form.getValues("endDate") < startDate)
      form.setValue("endDate", startDate, { shouldDirty: true });
  }

  return (
    <Card>
      <SwitchField control={control} name="isAllDay" label={t("timeOff.allDay")} />
      <View className="flex-row gap-2.5">
        <DateTimeField
          control={control}
          name="startDate"
          mode="date"
          label={t("timeOff.firstDay")}
          className="flex-1"
          onValueChange={extendEndDate}
        />
        {!isAllDay && (
          <DateTimeField
            control={control}
            name="startTime"
            mode="time"
            label={t("timeOff.from")}
            className="flex-1"
          />
        )}
      </View>
      <View className="flex-row gap-2.5">
        <DateTimeField
          control={control}
          name="endDate"
          mode="date"
          label={t("timeOff.lastDay")}
          className="flex-1"
        />
        {!isAllDay && (
          <DateTimeField
            control={control}
            name="endTime"
            mode="time"
            label={t("timeOff.until")}
            className="flex-1"
          />
        )}
      </View>
    </Card>
  );
}

export function TimeOffEditorScreen({
  timeOffId,
  date,
}: {
  timeOffId?: string;
  date?: string;
}): ReactNode {
  const { workspace, location } = useActiveOrganisation();
  const { timezone } = location;
  const access = useAccess();
  const editor = useRecordEditor("timeOff", timeOffId);
  const { recordId, savedRecord, initialRecord } = editor;
  const staffOptions = useCacheSelector((cache) =>
    listActiveStaff(cache).map(({ userId }) => ({
      value: userId,
      label: getStaffShortName(cache, userId),
    })),
  );

  const today = useToday();
  const nowMs = useNowMs();
  const { startMs, endMs } = getDateInterval(date ?? today, timezone);
  const initialTimeOff = initialRecord ?? {
    staffUserId: workspace.userId,
    start: formatInstant(startMs),
    end: formatInstant(endMs),
    reason: "",
  };
  const form = useRecordForm(
    editor,
    timeOffSchema,
    (record) => getTimeOffInput(record ?? initialTimeOff, timezone),
    { end: "endDate" },
  );
  const canEdit = access.manager || initialTimeOff.staffUserId === workspace.userId;

  async function saveTimeOff(values: TimeOffValues): Promise<void> {
    const interval = getTimeOffInterval(values, timezone);
    const isClosure = values.staffUserId === WHOLE_LOCATION;
    const fields = {
      staffUserId: isClosure ? null : values.staffUserId,
      locationId: isClosure ? (initialRecord?.locationId ?? location.id) : null,
      start: formatInstant(interval.startMs),
      end: formatInstant(interval.endMs),
      reason: values.reason,
    };
    await editor.saveMutation(
      savedRecord
        ? buildUpdateMutation("timeOff", savedRecord, fields)
        : buildCreateMutation("timeOff", { id: recordId, ...fields }, {}),
    );
    showSnackbar(t("timeOff.saved"));
    const timeOff = workspace.cache.getRecord("timeOff", recordId);
    if (timeOff && listAppointmentsDuringTimeOff(workspace.cache, timeOff, nowMs).length > 0)
      router.replace("/calendar/reassign");
    else goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;
  if (!canEdit) return <TimeOffSummaryScreen timeOffId={recordId} />;
  return (
    <FormScreen
      title={t("timeOff.title")}
      form={form}
      draftKey={`time-off:${timeOffId ?? date}`}
      headerAction={
        savedRecord && (
          <DeleteRecordButton
            collection="timeOff"
            recordId={recordId}
            title={t("timeOff.deleteTitle")}
            message={t("timeOff.deleteMessage")}
            form={form}
          />
        )
      }
      onSubmit={saveTimeOff}
    >
      {access.manager && (
        <Card>
          <ChipField
            control={form.control}
            name="staffUserId"
            label={t("timeOff.person")}
            options={[
              ...staffOptions,
              { value: WHOLE_LOCATION, label: t("timeOff.closeLocation", { name: location.name }) },
            ]}
          />
        </Card>
      )}
      <TimeOffPeriodFields form={form} />
      <Card>
        <TextField
          control={form.control}
          name="reason"
          label={t("timeOff.reason")}
          placeholder={t("timeOff.reasonPlaceholder")}
          hint={t("timeOff.bookingsHint")}
        />
        <TextConflictNotice recordId={recordId} field="reason" />
      </Card>
    </FormScreen>
  );
}
