import {
  listUpcomingBookings,
  type SessionEntry,
} from "@faunaday/shared/domains/clinical/selectors/treatmentPlans";
import { buildStatusChange } from "@faunaday/shared/domains/workflows/actions/appointmentStatus";
import { t } from "@faunaday/shared/i18n/translate";
import type { Mutation } from "@faunaday/shared/offline/queue/mutation";
import type { Workspace } from "@faunaday/shared/offline/session/Workspace";
import { compact } from "es-toolkit";

import { confirmAction, reportOutcome } from "@/stores/feedback";

interface Removal {
  /** Selects the dialog's text. */
  kind: "stop" | "deletion" | "sessionDeletion" | "bookingCancellation";
  /** The sessions whose upcoming appointments are cancelled along with mutation. */
  entries: readonly SessionEntry[];
  mutation?: Mutation;
  onConfirm?: () => void;
}

/** Confirms, then saves the mutation. Resolves to whether it was saved. */
export async function confirmRemoval(
  workspace: Workspace,
  { kind, entries, mutation, onConfirm }: Removal,
): Promise<boolean> {
  const bookings = listUpcomingBookings(entries, Date.now());
  const isConfirmed = await confirmAction({
    title: t(`treatmentPlans.${kind}.title`),
    message: compact([
      t(`treatmentPlans.${kind}.message`),
      bookings.length > 0 && t("treatmentPlans.cancelsBookings", { count: bookings.length }),
    ]).join(" "),
    confirmLabel: t(`treatmentPlans.${kind}.confirm`),
    cancelLabel: t(
      kind === "bookingCancellation" ? "treatmentPlans.keepBookings" : "treatmentPlans.keep",
    ),
    isDestructive: true,
  });
  if (!isConfirmed) return false;

  onConfirm?.();
  const cancellations = bookings.flatMap((booking) =>
    buildStatusChange(workspace.cache, booking, "cancelled"),
  );
  return reportOutcome(
    workspace.saveMutations(mutation, ...cancellations),
    t(`treatmentPlans.${kind}.success`),
  );
}
