import { buildPlanJoins } from "@faunaday/shared/domains/clinical/actions/planSessions";
import type { AppointmentFormValues } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { makesHomeVisits } from "@faunaday/shared/domains/scheduling/selectors/bookingHabits";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/FormScreen";
import { OptionalFields } from "@/components/forms/OptionalFields";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useActiveOrganisation } from "@/stores/workspace";

import { AnimalFields } from "./AnimalFields";
import { BookingSummary } from "./BookingSummary";
import type { AppointmentPrefill } from "./editorValues";
import { PastStartNotice } from "./PastStartNotice";
import { PlaceFields } from "./PlaceFields";
import { RemoteChangeNotice } from "./RemoteChangeNotice";
import { RepeatFields } from "./RepeatFields";
import { ScheduleSection } from "./ScheduleSection";
import { useAppointmentForm } from "./useAppointmentForm";
import { usePlansToJoin } from "./usePlansToJoin";
import { ClientNoticePicker } from "../ClientNoticePicker";
import { composeClientText } from "../clientTexts";
import { SeriesScopePicker } from "../SeriesScopePicker";

interface AppointmentEditorScreenProps {
  appointmentId?: string;
  prefill: AppointmentPrefill;
}

export function AppointmentEditorScreen({
  appointmentId,
  prefill,
}: AppointmentEditorScreenProps): ReactNode {
  const { workspace, organisation } = useActiveOrganisation();
  const isTravelling = useCacheSelector((cache) => makesHomeVisits(cache, organisation));
  const editor = useRecordEditor("appointments", appointmentId);
  const { savedRecord, initialRecord } = editor;
  const formState = useAppointmentForm(editor, prefill);
  const { form, location, values, period, laterCount, isMove, schedule, changeValues } = formState;
  const { timezone } = location;
  const plans = usePlansToJoin(values, prefill);
  const canJoinPlan = !initialRecord && plans.length > 0;

  async function saveAppointments(submittedValues: AppointmentFormValues): Promise<void> {
    const mutations = formState.buildMutations(submittedValues);
    const sessionCreations =
      canJoinPlan && submittedValues.joinsPlan
        ? buildPlanJoins(workspace.cache, mutations, { plans, timezone })
        : [];
    await editor.saveMutation(mutations[0], ...mutations.slice(1), ...sessionCreations);
    showSnackbar(
      t(savedRecord ? "appointments.saved" : "appointments.booked", {
        count: Math.max(1, mutations.length),
      }),
    );
    goBack();

    const movedRecord = workspace.cache.getRecord("appointments", editor.recordId);
    if (isMove && movedRecord && submittedValues.noticeChannel === "text")
      composeClientText(
        workspace.cache,
        movedRecord,
        submittedValues.includesLater ? "seriesMoved" : "moved",
      );
  }

  if (editor.isNotFound) return <NotFoundScreen />;

  const placeFields = <PlaceFields formState={formState} />;
  return (
    <FormScreen
      title={t(savedRecord ? "appointments.edit" : "appointments.new")}
      form={form}
      draftKey={`appointment:${appointmentId ?? location.id}:${Object.values(prefill).join()}`}
      summary={period && <BookingSummary formState={formState} period={period} />}
      submitLabel={schedule.submitLabel}
      disabledReason={schedule.disabledReason}
      onSubmit={saveAppointments}
    >
      {savedRecord && (
        <RemoteChangeNotice form={form} savedRecord={savedRecord} timezone={timezone} />
      )}
      {savedRecord?.status === "cancelled" && (
        <Notice
          title={t("appointments.editor.cancelledTitle")}
          message={t("appointments.editor.cancelledMessage")}
        />
      )}
      <SeriesScopePicker
        laterCount={laterCount}
        includesLater={values.includesLater}
        onChange={(includesLater) => changeValues({ includesLater })}
      />
      <AnimalFields formState={formState} isNew={!savedRecord} />
      {canJoinPlan && (
        <Card>
          <SwitchField
            control={form.control}
            name="joinsPlan"
            label={t("treatmentPlans.join.label")}
            description={joinDetails(...plans.map(({ goal }) => formatHeadline(goal)))}
          />
        </Card>
      )}
      <ScheduleSection
        formState={formState}
        appointmentId={editor.recordId}
        isDatePreset={Boolean(initialRecord ?? prefill.date)}
      />
      {period && period.start !== savedRecord?.start && <PastStartNotice start={period.start} />}
      {savedRecord && isMove && (
        <ClientNoticePicker
          appointment={savedRecord}
          value={values.noticeChannel}
          onChange={(noticeChannel) => changeValues({ noticeChannel })}
        />
      )}
      {isTravelling && placeFields}
      <TextField control={form.control} name="notes" kind="paragraph" label={t("common.notes")} />
      <TextConflictNotice recordId={editor.recordId} field="notes" />
      {!initialRecord && <RepeatFields form={form} />}
      {!isTravelling && (
        <OptionalFields hasValues={values.place === "home"}>{placeFields}</OptionalFields>
      )}
    </FormScreen>
  );
}
