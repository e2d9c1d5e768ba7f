import { listActiveStaff } from "@faunaday/shared/domains/identity/selectors/staff";
import {
  getNewRecordId,
  type AcceptanceChoices,
} from "@faunaday/shared/domains/online-booking/actions/bookingRequests";
import {
  findSuggestedAnimal,
  findSuggestedClient,
} from "@faunaday/shared/domains/online-booking/selectors/onlineBooking";
import type { BookingRequestRead } from "@faunaday/shared/types/api";
import { useState } from "react";

import { useWorkspace } from "@/stores/workspace";

export interface AcceptanceState {
  choices: AcceptanceChoices;
  newClientId: string;
  newAnimalId: string;
  /** Also selects the client's animal of the requested name, or else a new animal. */
  selectClient: (clientId: string) => void;
  updateChoices: (changes: Partial<AcceptanceChoices>) => void;
}

export function useAcceptanceChoices(request: BookingRequestRead): AcceptanceState {
  const { cache, queue, userId } = useWorkspace();
  const [newClientId] = useState(() => getNewRecordId(queue, request.id, "clients"));
  const [newAnimalId] = useState(() => getNewRecordId(queue, request.id, "animals"));

  function suggestAnimalId(clientId: string): string {
    return findSuggestedAnimal(cache, request, clientId)?.id ?? newAnimalId;
  }

  const [choices, setChoices] = useState((): AcceptanceChoices => {
    const clientId = findSuggestedClient(cache, request)?.id ?? newClientId;
    const requestedMember = listActiveStaff(cache).find(
      (member) => member.userId === request.staffUserId,
    );
    return {
      appointmentId: getNewRecordId(queue, request.id, "appointments"),
      clientId,
      animalId: suggestAnimalId(clientId),
      staffUserId: requestedMember?.userId ?? userId,
      start: request.start,
      addsEmail: true,
    };
  });

  return {
    choices,
    newClientId,
    newAnimalId,
    selectClient: (clientId) =>
      setChoices({ ...choices, clientId, animalId: suggestAnimalId(clientId) }),
    updateChoices: (changes) => setChoices({ ...choices, ...changes }),
  };
}
