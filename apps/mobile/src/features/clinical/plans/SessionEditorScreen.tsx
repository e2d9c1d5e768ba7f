import {
  buildSessionCreation,
  buildSessionDeletion,
  buildSessionUpdate,
} from "@faunaday/shared/domains/clinical/actions/planSessions";
import {
  planSessionSchema,
  type PlanSessionValues,
} from "@faunaday/shared/domains/clinical/schemas/treatmentPlan";
import {
  findSessionEntry,
  type SessionEntry,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormScreen } from "@/components/forms/FormScreen";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { useRejectedFields } from "@/components/forms/useRejectedFields";
import { useSchemaForm } from "@/components/forms/useSchemaForm";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Card, ListCard } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { DatedAppointmentItem } from "@/features/appointments/AppointmentCard";
import { confirmLaterVisit } from "@/features/appointments/confirmVisitDate";
import { offerVisitPayment } from "@/features/billing/payment/paymentRequests";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { confirmRemoval } from "./confirmRemoval";
import { formatSessionTitle } from "./SessionListItem";

interface SessionEditorScreenProps {
  sessionId?: string;
  /** The plan of a new session. */
  planId?: string;
}

export function SessionEditorScreen({ sessionId, planId }: SessionEditorScreenProps): ReactNode {
  const workspace = useWorkspace();
  const { cache } = workspace;
  const today = useToday();
  const editor = useRecordEditor("sessions", sessionId);
  const { recordId, savedRecord, initialRecord } = editor;
  const plan = useRecord("treatmentPlans", initialRecord?.planId ?? planId);
  const animal = useRecord("animals", plan?.animalId);
  const linkedAppointment = useRecord("appointments", initialRecord?.appointmentId);
  const appointment =
    linkedAppointment?.animalId === plan?.animalId ? linkedAppointment : undefined;
  const entry = useCacheSelector(() => findSessionEntry(cache, savedRecord));
  const form = useSchemaForm(planSessionSchema, {
    date: initialRecord?.date ?? today,
    notes: initialRecord?.notes ?? "",
    done: initialRecord?.done ?? true,
  });
  useRejectedFields(form, recordId);
  const { control, setValue } = form;
  if (!plan) return <NotFoundScreen />;

  const saveSession = async (values: PlanSessionValues): Promise<false | void> => {
    const isDoneEarly = values.done && !savedRecord?.done && values.date > today;
    if (isDoneEarly && !(await confirmLaterVisit(values.date, "markDone"))) return false;
    const links = { planId: plan.id, appointmentId: appointment?.id ?? null };
    if (savedRecord) await editor.saveMutation(...buildSessionUpdate(cache, savedRecord, values));
    else
      await editor.saveMutation(buildSessionCreation(cache, { id: recordId, ...links, ...values }));
    showSnackbar(t("treatmentPlans.sessions.saved"));
    goBack();
    if (values.done && !savedRecord?.done) offerVisitPayment(cache, links.appointmentId);
  };

  async function deleteSession(deletedEntry: SessionEntry): Promise<void> {
    const isDeleted = await confirmRemoval(workspace, {
      kind: "sessionDeletion",
      entries: [deletedEntry],
      mutation: buildSessionDeletion(cache, deletedEntry.session),
      // Otherwise leaving would ask about the deleted session's unsaved input.
      onConfirm: () => form.reset(),
    });
    if (isDeleted) goBack();
  }

  function unmarkFutureSession(date: string): void {
    if (date > today) setValue("done", false, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={entry ? formatSessionTitle(entry) : t("treatmentPlans.sessions.new")}
      form={form}
      draftKey={`session:${sessionId ?? plan.id}`}
      headerAction={
        entry && (
          <IconButton
            icon={Trash}
            label={t("treatmentPlans.sessionDeletion.action")}
            onPress={() => deleteSession(entry)}
          />
        )
      }
      onSubmit={saveSession}
    >
      <ListCard>
        {animal && <AnimalListItem animal={animal} subtitle={plan.goal} />}
        {appointment && !appointment.deletedAt && (
          <DatedAppointmentItem appointment={appointment} />
        )}
      </ListCard>
      <Card>
        {!appointment && (
          <DateTimeField
            control={control}
            name="date"
            mode="date"
            label={t("common.date")}
            onValueChange={unmarkFutureSession}
          />
        )}
        <TextField control={control} name="notes" kind="paragraph" label={t("common.notes")} />
        <TextConflictNotice recordId={recordId} field="notes" />
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="done"
          label={t("common.done")}
          description={t("treatmentPlans.sessions.doneHint")}
        />
      </Card>
    </FormScreen>
  );
}
