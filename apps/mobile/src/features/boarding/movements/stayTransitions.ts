import {
  buildStayTransition,
  UNDO_TIMEOUT_MS,
  type StayCommandStatus,
} from "@faunaday/shared/domains/boarding/actions/stays";
import { formatTreatmentNames } from "@faunaday/shared/domains/boarding/formatters/appointments";
import {
  formatGuestNames,
  formatGuestPhrase,
  formatHouseholdName,
  formatOwnerName,
} from "@faunaday/shared/domains/boarding/formatters/guests";
import {
  formatDateRuns,
  formatStayDates,
} from "@faunaday/shared/domains/boarding/formatters/stays";
import { isTransitionAllowed } from "@faunaday/shared/domains/boarding/rules/stays";
import type { Household } from "@faunaday/shared/domains/boarding/selectors/movements";
import { listPendingAppointments } from "@faunaday/shared/domains/boarding/selectors/stayAppointments";
import { listRemainingSeriesStays } from "@faunaday/shared/domains/boarding/selectors/stays";
import { formatDateTime, formatNearbyDate } from "@faunaday/shared/formatters/dates";
import { joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { Mutation } from "@faunaday/shared/offline/queue/mutation";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { toLocalDate } from "@faunaday/shared/time/time";
import type { StayRead } from "@faunaday/shared/types/api";
import { compact } from "es-toolkit";

import { offerPayment } from "@/features/billing/payment/paymentRequests";
import { confirmAction, reportOutcome, showMessage, showSnackbar } from "@/stores/feedback";

async function undoTransitions(
  workspace: Workspace,
  mutations: readonly Mutation[],
): Promise<void> {
  if (await workspace.queue.undoMutations(mutations)) showSnackbar(t("stayMovements.undone"));
  else
    await showMessage(t("stayMovements.undoTooLateTitle"), t("stayMovements.undoTooLateMessage"));
}

/** Stores the commands at once, and delays sending them while Undo is offered. */
export async function saveTransitions(
  workspace: Workspace,
  stays: readonly StayRead[],
  status: StayCommandStatus,
): Promise<void> {
  const { cache } = workspace;
  // Another device may have changed a stay while a dialog was open.
  const validStays = stays.filter((stay) =>
    isTransitionAllowed((cache.getRecord("stays", stay.id) ?? stay).status, status),
  );
  if (validStays.length === 0)
    return showMessage(t("common.failures.title"), t("boarding.errors.invalid_stay_transition"));

  const mutations = validStays.map(({ id }) => ({
    ...buildStayTransition(id, status),
    sendDelayMs: UNDO_TIMEOUT_MS,
  }));
  if (!(await reportOutcome(workspace.saveMutations(...mutations)))) return;
  const name = formatGuestNames(cache, validStays);
  showSnackbar(t(`stayMovements.${status}.done`, { name, count: validStays.length }), {
    label: t("common.undo"),
    onPress: () => void reportOutcome(undoTransitions(workspace, mutations)),
  });
  if (status === "out") offerPayment(cache, validStays[0]?.clientId);
}

function listCheckOutWarnings(cache: RecordCache, stays: Household, timezone: string): string[] {
  const today = toLocalDate(Date.now(), timezone);
  const departureDate = toLocalDate(stays[0].plannedOut, timezone);
  const appointmentWarnings = listPendingAppointments(cache, stays, timezone).map((appointment) =>
    t("stayMovements.out.appointmentPending", {
      name: formatGuestNames(cache, [appointment]),
      details: joinDetails(
        formatTreatmentNames(cache, appointment),
        formatDateTime(appointment.start, timezone),
      ),
    }),
  );
  return compact([
    ...appointmentWarnings,
    departureDate > today &&
      t("stayMovements.out.early", { date: formatNearbyDate(departureDate, today) }),
  ]);
}

/** Every check-out goes through here. It asks first only if it is early or an appointment is pending. */
export async function checkOutStays(
  workspace: Workspace,
  stays: Household,
  timezone: string,
): Promise<void> {
  const { cache } = workspace;
  const warnings = listCheckOutWarnings(cache, stays, timezone);
  const nameParts = [formatGuestPhrase(cache, stays), formatOwnerName(cache, stays[0])];
  const isConfirmed =
    warnings.length === 0 ||
    (await confirmAction({
      title: t("stayMovements.out.title", { name: compact(nameParts).join(" ") }),
      message: warnings.join("\n"),
      confirmLabel: t("stayMovements.out.action"),
      cancelLabel: t("stayMovements.decline"),
    }));
  if (isConfirmed) await saveTransitions(workspace, stays, "out");
}

function confirmCancellation(title: string, confirmLabel: string, dates: string): Promise<boolean> {
  return confirmAction({
    title,
    message: t("stayMovements.cancelled.message", { dates }),
    confirmLabel,
    cancelLabel: t("stayMovements.decline"),
    isDestructive: true,
  });
}

export async function cancelStay(
  workspace: Workspace,
  stay: StayRead,
  timezone: string,
): Promise<void> {
  const isConfirmed = await confirmCancellation(
    t("stayMovements.cancelled.title", { name: formatHouseholdName(workspace.cache, [stay]) }),
    t("stayMovements.cancelled.action"),
    formatStayDates(stay, timezone, toLocalDate(Date.now(), timezone)),
  );
  if (isConfirmed) await saveTransitions(workspace, [stay], "cancelled");
}

/** Cancels stay and the later reservations of its series. */
export async function cancelSeries(
  workspace: Workspace,
  stay: StayRead,
  timezone: string,
): Promise<void> {
  const stays = listRemainingSeriesStays(workspace.cache, stay);
  const values = { count: stays.length, name: formatHouseholdName(workspace.cache, [stay]) };
  const dates = stays.map(({ plannedIn }) => toLocalDate(plannedIn, timezone));
  const isConfirmed = await confirmCancellation(
    t("stayMovements.cancelled.seriesTitle", values),
    t("stayMovements.cancelled.seriesConfirm", values),
    formatDateRuns(dates, toLocalDate(Date.now(), timezone)),
  );
  if (isConfirmed) await saveTransitions(workspace, stays, "cancelled");
}
