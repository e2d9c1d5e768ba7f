import {
  getNoteDraft,
  saveNoteDraft,
  storeNoteDraft,
} from "@faunaday/shared/domains/scheduling/actions/visitNote";
import { findPreviousVisit } from "@faunaday/shared/domains/scheduling/selectors/appointments";
import { formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { LONG_TEXT_MAX_LENGTH } from "@faunaday/shared/forms/fields";
import { t } from "@faunaday/shared/i18n/translate";
import { logError } from "@faunaday/shared/logging/logger";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import { useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { AppState, Keyboard } from "react-native";

import { Card, Divider } from "@/components/ui/Card";
import { InlineTextInput } from "@/components/ui/InlineTextInput";
import { LabelledValue } from "@/components/ui/LabelledValue";
import { Text } from "@/components/ui/Text";
import { TextButton } from "@/components/ui/TextButton";
import { useAppointmentSummary } from "@/features/appointments/useAppointmentSummary";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useNowMs, useToday } from "@/stores/clock";
import { reportOutcome } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

/** The notes of visit or, without any, its treatments. */
function PreviousVisit({ visit }: { visit: AppointmentRead }): ReactNode {
  const { treatments, timezone } = useAppointmentSummary(visit);
  const date = formatNearbyDate(toLocalDate(visit.start, timezone), useToday(), "dayMonth");
  return (
    <>
      <LabelledValue
        label={t("appointments.detail.lastTime", { date })}
        value={visit.notes || treatments.map(({ name }) => name).join(", ")}
        isParagraph
      />
      <Divider />
    </>
  );
}

/** Stores a draft on every change, and queues it when the input, the screen or the app is left. */
function NoteInput({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const workspace = useWorkspace();
  const { id } = appointment;
  const [typedNotes, setTypedNotes] = useState(() => getNoteDraft(workspace, id));
  const displayedNotes = typedNotes ?? appointment.notes;

  function changeNotes(notes: string): void {
    setTypedNotes(notes);
    // The draft stays in memory, and saving it reports a full disk.
    storeNoteDraft(workspace, appointment, notes).catch((error: unknown) =>
      logError(`Storing the note draft of appointmentId=${id} failed`, error),
    );
  }

  const saveNotes = useCallback(() => {
    void reportOutcome(saveNoteDraft(workspace, id)).then(() =>
      setTypedNotes(getNoteDraft(workspace, id)),
    );
  }, [workspace, id]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", saveNotes);
      return () => {
        subscription.remove();
        saveNotes();
      };
    }, [saveNotes]),
  );

  return (
    <>
      {displayedNotes !== "" && (
        <Text variant="label" className="-mb-2">
          {t("visits.note.title")}
        </Text>
      )}
      <InlineTextInput
        aria-label={t("visits.note.label")}
        placeholder={t("visits.note.placeholder")}
        maxLength={LONG_TEXT_MAX_LENGTH}
        value={displayedNotes}
        onChangeText={changeNotes}
        onBlur={saveNotes}
      />
      {typedNotes !== undefined && (
        <TextButton
          label={t("visits.note.save")}
          className="self-end"
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : saveNotes())}
        />
      )}
    </>
  );
}

export function VisitNotesCard({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const nowMs = useNowMs();
  const previousVisit = useCacheSelector((cache) =>
    findPreviousVisit(cache, appointment.animalId, Math.min(Date.parse(appointment.start), nowMs)),
  );
  return (
    <>
      <Card>
        {previousVisit && <PreviousVisit visit={previousVisit} />}
        <NoteInput key={appointment.id} appointment={appointment} />
      </Card>
      <TextConflictNotice recordId={appointment.id} field="notes" />
    </>
  );
}
