import { getAppointmentPair } from "@faunaday/shared/domains/records/selectors/media";
import type { AppointmentRead } from "@faunaday/shared/types/api";
import type { ReactNode } from "react";

import { useCacheSelector, useRecord } from "@/stores/records";

import { PhotoPairCard } from "./pairs/PhotoPairCard";

export function BeforeAfterSection({ appointment }: { appointment: AppointmentRead }): ReactNode {
  const pair = useCacheSelector((cache) => getAppointmentPair(cache, appointment));
  const animal = useRecord("animals", appointment.animalId);
  const canTakePhotos =
    !animal?.deletedAt && (appointment.status === "booked" || appointment.status === "done");
  if (!canTakePhotos && !pair.before && !pair.after) return null;

  return <PhotoPairCard pair={pair} />;
}
