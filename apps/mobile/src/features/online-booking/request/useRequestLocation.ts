import type { BookingRequestRead, LocationRead } from "@faunaday/shared/types/api";

import { useRecord } from "@/stores/records";
import { useActiveLocation } from "@/stores/workspace";

export function useRequestLocation(request: BookingRequestRead): LocationRead {
  const activeLocation = useActiveLocation();
  return useRecord("locations", request.locationId) ?? activeLocation;
}
