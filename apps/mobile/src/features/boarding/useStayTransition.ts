import {
  buildStayTransition,
  type StayCommandStatus,
} from "@faunaday/shared/domains/boarding/actions/stays";
import { formatStayDates } from "@faunaday/shared/domains/boarding/formatters/stays";
import { isTransitionAllowed } from "@faunaday/shared/domains/boarding/rules/stays";
import { t } from "@faunaday/shared/i18n/translate";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import { useRef } from "react";

import { confirmAction, reportOutcome, showMessage } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

import { useBoxLocation, useGuestName } from "./stayHooks";

/** Each transition is irreversible and confirmed, except a check-in within the planned dates. */
export function useStayTransition(stay: StayRead): (status: StayCommandStatus) => Promise<void> {
  const workspace = useWorkspace();
  const { timezone } = useBoxLocation(stay.boxId);
  const name = useGuestName(stay.animalId);
  // A second tap can arrive before the first one is stored.
  const isRunningRef = useRef(false);

  async function confirmTransition(status: StayCommandStatus): Promise<boolean> {
    const today = toLocalDate(Date.now(), timezone);
    const isDue =
      toLocalDate(stay.plannedIn, timezone) <= today &&
      today <= toLocalDate(stay.plannedOut, timezone);
    if (status === "in" && isDue) return true;
    return confirmAction({
      title: t(`boarding.transitions.${status}.title`, { name }),
      message: t(`boarding.transitions.${status}.message`, {
        dates: formatStayDates(stay, timezone, today),
      }),
      confirmLabel: t(`boarding.transitions.${status}.action`),
      cancelLabel: t("boarding.transitions.decline"),
      isDestructive: status === "cancelled",
    });
  }

  async function saveTransition(status: StayCommandStatus): Promise<void> {
    // Another device may have changed the stay while the dialog was open.
    const currentStay = workspace.cache.getRecord("stays", stay.id) ?? stay;
    if (!isTransitionAllowed(currentStay.status, status))
      return showMessage(t("common.failures.title"), t("boarding.errors.invalid_stay_transition"));
    await reportOutcome(
      workspace.saveMutations(buildStayTransition(stay.id, status)),
      t(`boarding.transitions.${status}.done`, { name }),
    );
  }

  return async (status) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    if (await confirmTransition(status)) await saveTransition(status);
    isRunningRef.current = false;
  };
}
