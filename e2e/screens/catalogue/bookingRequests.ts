import { pick } from "es-toolkit";

import { createBusiness } from "./createBusiness";
import { buildInstant, createEmail, WORKDAY, type ApiUser } from "../../support/api";
import { getLogin } from "../accounts";
import type { SceneGroup } from "../scene";

/** Posts the public form for clockTime on WORKDAY. Returns the request and its status page. */
export async function submitBookingRequest(owner: ApiUser, clockTime) {
  const [{ bookingSlug }] = await owner.listRecords("/organisations");
  const [treatmentType] = await owner.listRecords("/treatment-types");
  const email = createEmail();
  const response = await owner.request.post(`/book/${bookingSlug}/details`, {
    params: { locationId: owner.locationId, treatmentTypeId: treatmentType.id },
    form: {
      formKey: crypto.randomUUID(),
      start: buildInstant(WORKDAY, clockTime),
      firstName: "Freya",
      email,
      animalName: "Tofu",
      species: "cat",
    },
  });
  const requests = await owner.listRecords("/booking-requests");
  return { ...requests.find((request) => request.email === email), statusUrl: response.url() };
}

export async function acceptBookingRequest(owner: ApiUser, request) {
  const { id: animalId } = await owner.createAnimal({ name: "Tofu", species: "cat" });
  await owner.sendRequest("POST", `/booking-requests/${request.id}/accept`, {
    appointment: { animalId, ...pick(request, ["locationId", "staffUserId", "start", "items"]) },
  });
}

async function prepareAccount(request) {
  const { owner } = await createBusiness(request);
  const acceptedRequest = await submitBookingRequest(owner, "14:00");
  await acceptBookingRequest(owner, acceptedRequest);
  const overlappingRequest = await submitBookingRequest(owner, "10:00");
  await owner.createAppointment();
  await owner.sendRequest("PATCH", `/organisations/${owner.orgId}`, {
    isOnlineBookingEnabled: false,
  });
  return {
    login: getLogin(owner),
    parameters: { acceptedId: acceptedRequest.id, overlappingId: overlappingRequest.id },
  };
}

export const bookingRequests: SceneGroup = {
  name: "booking-requests",
  prepareAccount,
  scenes: [
    { name: "overlap", path: "/booking-requests/{overlappingId}" },
    { name: "decline", path: "/booking-requests/{overlappingId}", buttons: ["Decline"] },
    { name: "accepted", path: "/booking-requests/{acceptedId}" },
    { name: "turned-off", path: "/settings/online-booking" },
  ],
};
