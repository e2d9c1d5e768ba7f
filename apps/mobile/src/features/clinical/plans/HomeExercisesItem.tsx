import { formatHeadline } from "@faunaday/shared/formatters/headline";
import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import House from "lucide-react-native/icons/house";
import { useState, type ReactNode } from "react";

import { IconBadge } from "@/components/ui/IconBadge";
import { ListItem } from "@/components/ui/ListItem";
import { TextButton } from "@/components/ui/TextButton";
import { SendDocumentSheet } from "@/features/documents/SendDocumentSheet";
import { useRecord } from "@/stores/records";

import { openPlanEditor } from "./navigation";

interface HomeExercisesItemProps {
  plan: TreatmentPlanRead;
  /** Runs before the document is offered. Resolving to false cancels that. */
  onBeforeSend?: () => Promise<boolean>;
}

export function HomeExercisesItem({ plan, onBeforeSend }: HomeExercisesItemProps): ReactNode {
  const animal = useRecord("animals", plan.animalId);
  const [isSending, setIsSending] = useState(false);
  const hasExercises = plan.homeExercises !== "";
  if (!animal) return null;

  async function openSendSheet(): Promise<void> {
    if (!onBeforeSend || (await onBeforeSend())) setIsSending(true);
  }

  return (
    <>
      <ListItem
        title={t(hasExercises ? "treatmentPlans.exercises.title" : "treatmentPlans.exercises.add")}
        titleColor={hasExercises ? undefined : "accentText"}
        subtitle={formatHeadline(plan.homeExercises.replace(/\s*\n\s*/g, " · "))}
        leading={<IconBadge icon={House} />}
        trailing={null}
        action={
          hasExercises && (
            <TextButton
              label={t("documents.send")}
              accessibilityLabel={t("treatmentPlans.exercises.send")}
              onPress={openSendSheet}
            />
          )
        }
        onPress={animal.deletedAt ? undefined : () => openPlanEditor(plan.id)}
      />
      <SendDocumentSheet
        isOpen={isSending}
        animal={animal}
        kinds={["plan_for_owner"]}
        recordId={plan.id}
        onClose={() => setIsSending(false)}
      />
    </>
  );
}
