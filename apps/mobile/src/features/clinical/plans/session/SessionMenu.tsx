import { buildSessionDeletion } from "@faunaday/shared/domains/clinical/actions/planSessions";
import type { SessionEntry } from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { t } from "@faunaday/shared/i18n/translate";
import Calendar from "lucide-react-native/icons/calendar";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";

import { goBack } from "@/components/layout/navigation";
import { MenuButton } from "@/components/ui/MenuSheet";
import { openAppointment } from "@/features/appointments/AppointmentCard";
import { showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { confirmRemoval } from "../confirmRemoval";
import { saveSessionDone } from "../finishSession";
import { openPlanEditor } from "../navigation";
import { formatSessionTitle } from "../SessionListItem";

interface SessionMenuProps {
  entry: SessionEntry;
  /** Called before a deletion, so that closing the screen does not save to the deleted session. */
  discardInput: () => void;
}

export function SessionMenu({ entry, discardInput }: SessionMenuProps): ReactNode {
  const workspace = useWorkspace();
  const { session, appointment } = entry;

  async function reopenSession(): Promise<void> {
    if (await saveSessionDone(workspace, session.id, false))
      showSnackbar(t("treatmentPlans.sessions.reopened"));
  }

  async function deleteSession(): Promise<void> {
    const isDeleted = await confirmRemoval(workspace, {
      kind: "sessionDeletion",
      entries: [entry],
      mutation: buildSessionDeletion(workspace.cache, session),
      onConfirm: discardInput,
    });
    if (isDeleted) goBack();
  }

  return (
    <MenuButton
      title={formatSessionTitle(entry)}
      actions={[
        appointment &&
          !appointment.deletedAt && {
            icon: Calendar,
            label: t("treatmentPlans.sessions.openAppointment"),
            onPress: () => openAppointment(appointment.id),
          },
        {
          icon: Pencil,
          label: t("treatmentPlans.edit"),
          onPress: () => openPlanEditor(session.planId),
        },
        session.done && {
          icon: Undo2,
          label: t("treatmentPlans.sessions.reopen"),
          onPress: reopenSession,
        },
        {
          icon: Trash,
          label: t("treatmentPlans.sessionDeletion.action"),
          isDestructive: true,
          onPress: deleteSession,
        },
      ]}
    />
  );
}
