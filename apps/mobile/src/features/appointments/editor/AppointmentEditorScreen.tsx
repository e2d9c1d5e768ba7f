import type { AppointmentFormValues } from "@faunaday/shared/domains/scheduling/schemas/appointment";
import { findPreviousVisit } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { hasScheduleWarning } from "@faunaday/shared/domains/scheduling/selectors/schedule";
import { formatTime } from "@faunaday/shared/formatters/dates";
import { formatDuration } from "@faunaday/shared/formatters/quantities";
import { t } from "@faunaday/shared/i18n/translate";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextField } from "@/components/forms/TextField";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { AnimalPicker } from "@/features/animals/picker/AnimalPicker";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useNowMs } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";
import { MAX_HEADER_FONT_SCALE } from "@/theme/fontScale";

import { copyActiveItems, suggestAddress, type AppointmentPrefill } from "./editorValues";
import { RemoteChangeNotice } from "./RemoteChangeNotice";
import { RepeatFields } from "./RepeatFields";
import { ScheduleSection } from "./ScheduleSection";
import { TreatmentPicker } from "./TreatmentPicker";
import { useAppointmentForm } from "./useAppointmentForm";

interface AppointmentEditorScreenProps {
  appointmentId?: string;
  prefill: AppointmentPrefill;
}

export function AppointmentEditorScreen({
  appointmentId,
  prefill,
}: AppointmentEditorScreenProps): ReactNode {
  const workspace = useWorkspace();
  const editor = useRecordEditor("appointments", appointmentId);
  const { savedRecord, initialRecord } = editor;
  const formState = useAppointmentForm(editor, prefill);
  const { form, location, values, firstAppointment, schedule, changeValues } = formState;
  const { timezone } = location;
  const { errors } = useFormState({ control: form.control });
  const animalError = errors.animalId?.message;
  const itemsError = errors.items?.message;
  const nowMs = useNowMs();
  const startMs = firstAppointment ? Date.parse(firstAppointment.start) : nowMs;
  const previousVisit = useCacheSelector((cache) =>
    savedRecord ? undefined : findPreviousVisit(cache, values.animalId, Math.min(nowMs, startMs)),
  );

  function selectAnimal(animalId: string): void {
    changeValues({ animalId });
    if (values.address === suggestAddress(workspace.cache, values.animalId))
      changeValues({ address: suggestAddress(workspace.cache, animalId) });
  }

  async function saveAppointments(submittedValues: AppointmentFormValues): Promise<void> {
    const mutations = formState.buildMutations(submittedValues);
    await editor.saveMutation(mutations[0], ...mutations.slice(1));
    showSnackbar(
      savedRecord ? t("appointments.saved") : t("appointments.booked", { count: mutations.length }),
    );
    goBack();
  }

  if (editor.isNotFound) return <NotFoundScreen />;

  const hasWarning = schedule.checks.some(hasScheduleWarning);
  const summary = firstAppointment && (
    <>
      <Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {formatDuration(sumBy(values.items, (item) => item.minutes))}
      </Text>
      <Text
        variant="secondary"
        color={hasWarning ? "warningText" : undefined}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {hasWarning
          ? t("appointments.editor.checkTime")
          : t("appointments.editor.ends", { time: formatTime(firstAppointment.end, timezone) })}
      </Text>
    </>
  );

  return (
    <FormScreen
      title={t(savedRecord ? "appointments.edit" : "appointments.new")}
      form={form}
      draftKey={`appointment:${appointmentId ?? location.id}:${Object.values(prefill).join()}`}
      summary={summary}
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
      <AnimalPicker animalId={values.animalId} error={animalError} onChange={selectAnimal} />
      <Section
        title={t("appointments.treatments")}
        action={
          previousVisit && {
            label: t("appointments.editor.sameAsLastTime"),
            onPress: () => changeValues({ items: copyActiveItems(workspace.cache, previousVisit) }),
          }
        }
      >
        <TreatmentPicker
          items={values.items}
          error={itemsError}
          onChange={(items) => changeValues({ items })}
        />
      </Section>
      <ScheduleSection formState={formState} />
      <TextField control={form.control} name="notes" kind="paragraph" label={t("common.notes")} />
      <TextConflictNotice recordId={editor.recordId} field="notes" />
      {!initialRecord && <RepeatFields form={form} />}
    </FormScreen>
  );
}
