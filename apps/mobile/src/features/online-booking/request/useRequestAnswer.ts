import type { StayFields } from "@faunaday/shared/domains/boarding/rules/stays";
import { canMailClients } from "@faunaday/shared/domains/identity/selectors/staff";
import {
  buildMissingEmailUpdate,
  buildRequestAcceptance,
  buildRequestDecline,
  buildStayAcceptance,
  saveRequestAnswer,
  type AcceptanceChoices,
} from "@faunaday/shared/domains/online-booking/actions/bookingRequests";
import { listCompanionRequests } from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import { t } from "@faunaday/shared/i18n/translate";
import type { Mutation } from "@faunaday/shared/offline/queue/mutation";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { router } from "expo-router";
import { useState } from "react";

import { useCloseScreen } from "@/components/layout/SplitView";
import { openAppointment } from "@/features/appointments/AppointmentCard";
import { openStay } from "@/features/boarding/navigation";
import { confirmAction, reportOutcome, showSnackbar, type SnackbarAction } from "@/stores/feedback";
import { useCacheSelector } from "@/stores/records";
import { useWorkspace } from "@/stores/workspace";

interface RequestAnswer {
  isSaving: boolean;
  acceptRequest: (choices: AcceptanceChoices, options: { allowOverlap: boolean }) => Promise<void>;
  acceptStay: (choices: AcceptanceChoices, stay: StayFields) => Promise<void>;
  declineRequest: () => Promise<void>;
}

/** Each answer is queued, and then the screen closes or shows the visitor's next request. */
export function useRequestAnswer(request: BookingRequestRead): RequestAnswer {
  const workspace = useWorkspace();
  const closeScreen = useCloseScreen();
  const [isSaving, setIsSaving] = useState(false);
  const name = request.firstName;
  const textKey = useCacheSelector(canMailClients)
    ? "onlineBooking.request"
    : "onlineBooking.request.withoutMail";

  async function saveAnswer(
    mutations: [answer: Mutation, clientUpdate?: Mutation],
    message: string,
    action?: SnackbarAction,
  ): Promise<void> {
    setIsSaving(true);
    const isSaved = await reportOutcome(saveRequestAnswer(workspace, ...mutations));
    setIsSaving(false);
    if (!isSaved) return;
    showSnackbar(message, action);
    const companion = listCompanionRequests(workspace.cache, request).find(
      ({ status }) => status === "pending",
    );
    if (companion) router.replace(`/booking-requests/${companion.id}`);
    else closeScreen();
  }

  function saveAcceptance(
    acceptance: Mutation,
    choices: AcceptanceChoices,
    openBooking: () => void,
  ): Promise<void> {
    return saveAnswer(
      [acceptance, buildMissingEmailUpdate(workspace.cache, request, choices)],
      t(`${textKey}.accepted`, { name }),
      { label: t("onlineBooking.request.open"), onPress: openBooking },
    );
  }

  return {
    isSaving,

    acceptRequest: (choices, options) =>
      saveAcceptance(
        buildRequestAcceptance(workspace.cache, request, choices, options),
        choices,
        () => openAppointment(choices.appointmentId),
      ),

    acceptStay: (choices, stay) =>
      saveAcceptance(buildStayAcceptance(workspace.cache, request, choices, stay), choices, () =>
        openStay(stay.id),
      ),

    async declineRequest() {
      const isConfirmed = await confirmAction({
        title: t("onlineBooking.request.declineTitle"),
        message: t(`${textKey}.declineMessage`, { name }),
        confirmLabel: t("onlineBooking.request.decline"),
        isDestructive: true,
      });
      if (isConfirmed)
        await saveAnswer([buildRequestDecline(request.id)], t(`${textKey}.declined`, { name }));
    },
  };
}
