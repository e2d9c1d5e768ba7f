import { listEarlierEntries } from "@faunaday/shared/domains/clinical/selectors/measures";
import {
  getPlanProgress,
  listRemainingBookings,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import {
  formatClockTime,
  formatNearbyDate,
  formatRelativeDate,
} from "@faunaday/shared/formatters/dates";
import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";

import { DateTimeField } from "@/components/forms/DateTimeField";
import { FormFooter } from "@/components/forms/FormFooter";
import { FormScrollView } from "@/components/forms/FormScrollView";
import { useFormSubmit } from "@/components/forms/useFormSubmit";
import { goBack } from "@/components/layout/navigation";
import { NotFoundScreen } from "@/components/layout/NotFoundScreen";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { AnimalListItem } from "@/features/animals/AnimalListItem";
import { useAccess } from "@/stores/access";
import { useToday } from "@/stores/clock";
import { showSnackbar } from "@/stores/feedback";
import { useAnimalHistory } from "@/stores/history";
import { useCacheSelector, useRecord } from "@/stores/records";
import { useRecordEditor, type RecordEditor } from "@/stores/useRecordEditor";
import { useWorkspace } from "@/stores/workspace";

import { SessionMeasures } from "./SessionMeasures";
import { SessionMenu } from "./SessionMenu";
import { SessionNotesCard } from "./SessionNotesCard";
import { useSessionForm } from "./useSessionForm";
import { finishSession } from "../finishSession";
import { openPlan } from "../navigation";
import { buildNextBookingPrefill } from "../seriesValues";

function formatTitle(ordinal: number | undefined, plannedCount: number): string {
  if (!ordinal) return t("treatmentPlans.sessions.unnumbered");
  return ordinal > plannedCount
    ? t("treatmentPlans.sessions.numbered", { ordinal })
    : t("treatmentPlans.sessions.position", { ordinal, plannedCount });
}

interface SessionEditorProps {
  editor: RecordEditor<"sessions">;
  plan: TreatmentPlanRead;
}

function SessionEditor({ editor, plan }: SessionEditorProps): ReactNode {
  const workspace = useWorkspace();
  const { cache } = workspace;
  const today = useToday();
  const sessionId = editor.recordId;
  const animal = useRecord("animals", plan.animalId);
  useAnimalHistory([plan.animalId]);
  const { form, saveInput, discardInput } = useSessionForm(editor, plan);
  const typedDate = useWatch({ control: form.control, name: "date" });
  const { entries } = useCacheSelector(() => getPlanProgress(cache, plan));
  const entry = entries.find(({ session }) => session.id === sessionId);
  const date = entry?.appointment ? entry.date : typedDate || today;
  const earlierEntries = listEarlierEntries(entries, sessionId, date);
  const lastNoteEntry = earlierEntries.filter(({ session }) => session.notes).at(-1);
  const isDone = entry?.state === "done";
  const canFinish = !isDone && entry?.state !== "missed" && date <= today;
  const canBook = useAccess().calendar && plan.status === "active";

  const submission = useFormSubmit(form, async () => {
    if (!(await saveInput())) return;
    if (canFinish) await finishSession(workspace, sessionId, today);
    else showSnackbar(t("treatmentPlans.sessions.saved"));

    // The plan's screen offers to cancel the bookings of a plan that has just completed.
    const currentPlan = cache.getRecord("treatmentPlans", plan.id) ?? plan;
    if (canFinish && listRemainingBookings(cache, currentPlan, Date.now()).length > 0)
      router.dismissTo(`/treatment-plans/${plan.id}`);
    else goBack();
  });

  async function bookNextSession(): Promise<void> {
    const params = buildNextBookingPrefill(plan, entries, today);
    if (await saveInput()) router.push({ pathname: "/calendar/appointments/new", params });
  }

  const header = (
    <ScreenHeader
      title={formatTitle(entry ? entry.ordinal : earlierEntries.length + 1, plan.plannedSessions)}
      subtitle={joinDetails(
        formatRelativeDate(date, today),
        entry?.clockTime && formatClockTime(entry.clockTime),
        isDone && t("common.done"),
      )}
    >
      {entry && <SessionMenu entry={entry} discardInput={discardInput} />}
    </ScreenHeader>
  );
  const footer = (
    <FormFooter
      submission={submission}
      submitLabel={t(canFinish ? "treatmentPlans.sessions.finish" : "common.save")}
      summary={
        canBook && (
          <Button
            label={t("treatmentPlans.sessions.bookNext")}
            variant="secondary"
            onPress={bookNextSession}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FormScrollView>
        <ListCard>
          {animal && (
            <AnimalListItem
              animal={animal}
              subtitle={formatHeadline(plan.goal)}
              onPress={() => openPlan(plan.id)}
            />
          )}
          {lastNoteEntry && (
            <View className="px-cardPadding py-3">
              <Text variant="label">
                {t("treatmentPlans.sessions.lastNote", {
                  date: formatNearbyDate(lastNoteEntry.date, today, "dayMonth"),
                })}
              </Text>
              <Text selectable>{lastNoteEntry.session.notes}</Text>
            </View>
          )}
        </ListCard>
        {!entry?.appointment && (
          <DateTimeField control={form.control} name="date" mode="date" label={t("common.date")} />
        )}
        <SessionMeasures
          form={form}
          measures={plan.measures}
          earlierEntries={earlierEntries}
          date={date}
        />
        <SessionNotesCard form={form} plan={plan} sessionId={sessionId} saveInput={saveInput} />
      </FormScrollView>
    </Screen>
  );
}

interface SessionScreenProps {
  sessionId?: string;
  /** The plan of a new session. */
  planId?: string;
}

export function SessionScreen({ sessionId, planId }: SessionScreenProps): ReactNode {
  const editor = useRecordEditor("sessions", sessionId);
  const plan = useRecord("treatmentPlans", editor.initialRecord?.planId ?? planId);
  return plan ? <SessionEditor editor={editor} plan={plan} /> : <NotFoundScreen />;
}
