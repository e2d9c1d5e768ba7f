import {
  buildPlanDeletion,
  buildPlanUpdate,
} from "@faunaday/shared/domains/clinical/actions/treatmentPlans";
import type { SessionEntry } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import type { TreatmentPlanRead } from "@faunaday/shared/types/api";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";

import { goBack } from "@/components/layout/navigation";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuSheet";
import { SendDocumentSheet } from "@/features/documents/SendDocumentSheet";
import { useRecord } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

import { confirmRemoval } from "./confirmRemoval";
import { openPlanEditor, openSessionScheduler } from "./navigation";

interface PlanHeaderProps {
  plan: TreatmentPlanRead;
  entries: readonly SessionEntry[];
  canSchedule: boolean;
}

export function PlanHeader({ plan, entries, canSchedule }: PlanHeaderProps): ReactNode {
  const workspace = useWorkspace();
  const { cache } = workspace;
  const animal = useRecord("animals", plan.animalId);
  const [isSharing, setIsSharing] = useState(false);

  async function stopPlan(): Promise<void> {
    await confirmRemoval(workspace, {
      kind: "stop",
      entries,
      mutation: buildPlanUpdate(cache, plan, { status: "stopped" }),
    });
  }

  async function deletePlan(): Promise<void> {
    const mutation = buildPlanDeletion(cache, plan.id);
    if (await confirmRemoval(workspace, { kind: "deletion", entries, mutation })) goBack();
  }

  return (
    <ScreenHeader title={t("treatmentPlans.title")}>
      <IconButton
        icon={Share}
        label={t("treatmentPlans.share.action")}
        onPress={() => setIsSharing(true)}
      />
      {animal && (
        <SendDocumentSheet
          isOpen={isSharing}
          animal={animal}
          kinds={["plan_for_owner", "plan_for_vet"]}
          recordId={plan.id}
          onClose={() => setIsSharing(false)}
        />
      )}
      {!animal?.deletedAt && (
        <MenuButton
          title={t("treatmentPlans.title")}
          actions={[
            {
              icon: Pencil,
              label: t("treatmentPlans.edit"),
              onPress: () => openPlanEditor(plan.id),
            },
            canSchedule && {
              icon: CalendarPlus,
              label: t("treatmentPlans.series.title"),
              onPress: () => openSessionScheduler(plan.id),
            },
            plan.status === "active" && {
              icon: CircleStop,
              label: t("treatmentPlans.stop.action"),
              onPress: stopPlan,
            },
            {
              icon: Trash,
              label: t("treatmentPlans.deletion.action"),
              isDestructive: true,
              onPress: deletePlan,
            },
          ]}
        />
      )}
    </ScreenHeader>
  );
}
