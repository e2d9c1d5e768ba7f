import { planRestoration } from "@faunaday/shared/domains/workflows/actions/restoration";
import { formatDateTime } from "@faunaday/shared/formatters/dates";
import { formatClientName, joinDetails } from "@faunaday/shared/formatters/names";
import { t } from "@faunaday/shared/i18n/translate";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type { AnimalRead, AppointmentRead, ClientRead, StayRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/ui/Button";
import { reportOutcome, showMessage, showSnackbar } from "@/stores/feedback";
import { useWorkspace } from "@/stores/workspace";

function describeBooking(cache: RecordCache, booking: AppointmentRead | StayRead): string {
  const isStay = "boxId" in booking;
  const locationId = isStay
    ? cache.getRecord("boxes", booking.boxId)?.locationId
    : booking.locationId;
  return t(isStay ? "animals.deleted.lostStay" : "animals.deleted.lostAppointment", {
    name: cache.getRecord("animals", booking.animalId)?.name ?? "",
    time: formatDateTime(
      isStay ? booking.plannedIn : booking.start,
      cache.getRecord("locations", locationId)?.timezone ?? "UTC",
    ),
  });
}

export function RestoreButton({
  record,
  ...buttonProps
}: { record: ClientRead | AnimalRead } & Pick<ButtonProps, "variant" | "className">): ReactNode {
  const workspace = useWorkspace();
  const isAnimal = "species" in record;
  const name = isAnimal ? record.name : formatClientName(record);

  async function restoreRecord(): Promise<void> {
    const { cache } = workspace;
    const client = isAnimal ? cache.getRecord("clients", record.clientId) : undefined;
    const title = t(
      client?.deletedAt ? "animals.deleted.restoredWithClient" : "animals.deleted.restored",
      { name, clientName: formatClientName(client) },
    );
    const { mutations, restoredBookingCount: count, lostBookings } = planRestoration(cache, record);
    if (!(await reportOutcome(workspace.saveMutations(...mutations)))) return;
    if (lostBookings.length === 0) {
      showSnackbar(
        joinDetails(title, count > 0 && t("animals.deleted.restoredBookings", { count })),
      );
      return;
    }
    const bookings = lostBookings.map((booking) => describeBooking(cache, booking)).join("\n");
    await showMessage(
      title,
      t("animals.deleted.lostBookings", { count: lostBookings.length, bookings }),
    );
  }

  return (
    <Button
      size="small"
      {...buttonProps}
      label={t("animals.deleted.restore")}
      accessibilityLabel={t("animals.deleted.restoreName", { name })}
      onPress={restoreRecord}
    />
  );
}
