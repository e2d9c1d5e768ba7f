import { getStaffShortName } from "@faunaday/shared/domains/identity/selectors/staff";
import type { RecordCache } from "@faunaday/shared/offline/cache/RecordCache";
import type {
  AnimalRead,
  AppointmentItemInput,
  AppointmentRead,
  ClientRead,
} from "@faunaday/shared/types/api";

import { useCacheSelector } from "@/stores/records";
import { treatmentColors } from "@/theme/tokens";

export interface TreatmentSummary {
  name: string;
  colorHex: string;
  minutes: number;
}

export interface AppointmentSummary {
  animal?: AnimalRead;
  client?: ClientRead;
  /** Undefined when there is only one staff member. */
  staffName?: string;
  treatments: TreatmentSummary[];
  /** Of the appointment's own location, which may not be the active one. */
  timezone: string;
}

export function listTreatments(
  cache: RecordCache,
  items: readonly AppointmentItemInput[],
): TreatmentSummary[] {
  return items.map(({ treatmentTypeId, minutes }) => {
    const treatmentType = cache.getRecord("treatmentTypes", treatmentTypeId);
    return {
      name: treatmentType?.name ?? "",
      colorHex: treatmentType?.colorHex ?? treatmentColors[0],
      minutes,
    };
  });
}

export function summariseAppointment(
  cache: RecordCache,
  appointment: AppointmentRead,
): AppointmentSummary {
  const animal = cache.getRecord("animals", appointment.animalId);
  return {
    animal,
    client: cache.getRecord("clients", appointment.clientId),
    staffName:
      cache.listRecords("memberships").length > 1
        ? getStaffShortName(cache, appointment.staffUserId)
        : undefined,
    treatments: listTreatments(cache, appointment.items),
    timezone: cache.getRecord("locations", appointment.locationId)?.timezone ?? "UTC",
  };
}

export function useAppointmentSummary(appointment: AppointmentRead): AppointmentSummary {
  return useCacheSelector((cache) => summariseAppointment(cache, appointment));
}
