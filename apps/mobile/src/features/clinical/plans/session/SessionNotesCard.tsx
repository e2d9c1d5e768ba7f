import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import { sortBy } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { AddListItem } from "@/components/ui/AddListItem";
import { ListCard } from "@/components/ui/Card";
import { InlineTextInput } from "@/components/ui/InlineTextInput";
import { AttachmentItem } from "@/features/media/AttachmentList";
import { MediaSourceSheet } from "@/features/media/MediaSourceSheet";
import { TextConflictNotice } from "@/features/sync-status/TextConflictNotice";
import { useCacheSelector } from "@/stores/records";

import type { SessionForm } from "./useSessionForm";
import { HomeExercisesItem } from "../HomeExercisesItem";

interface SessionNotesCardProps {
  form: SessionForm;
  plan: TreatmentPlanRead;
  sessionId: string;
  saveInput: () => Promise<boolean>;
}

/** The session's notes and attachments, and the plan's home exercises. */
export function SessionNotesCard({
  form,
  plan,
  sessionId,
  saveInput,
}: SessionNotesCardProps): ReactNode {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: "notes" });
  const [isPicking, setIsPicking] = useState(false);
  const attachments = useCacheSelector((cache) =>
    cache.listByField("media", "sessionId", sessionId),
  );

  async function openPicker(): Promise<void> {
    // Android may kill the app while the camera is open, so the session must exist beforehand.
    if (await saveInput()) setIsPicking(true);
  }

  return (
    <>
      <ListCard>
        <Field
          label={t("common.notes")}
          error={fieldState.error?.message}
          className="p-cardPadding"
        >
          <View className="pt-1">
            <InlineTextInput
              aria-label={t("common.notes")}
              placeholder={t("treatmentPlans.sessions.notesPlaceholder")}
              value={value}
              onChangeText={onChange}
            />
          </View>
          <TextConflictNotice recordId={sessionId} field="notes" />
        </Field>
        {sortBy(attachments, ["id"]).map((media) => (
          <AttachmentItem key={media.id} media={media} />
        ))}
        <AddListItem title={t("treatmentPlans.sessions.addFile")} onPress={openPicker} />
        <HomeExercisesItem plan={plan} onBeforeSend={saveInput} />
      </ListCard>
      <MediaSourceSheet
        isOpen={isPicking}
        target={{ animalId: plan.animalId, sessionId }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
