import {
  buildRequestAcceptance,
  buildRequestedAppointment,
} from "../../../src/domains/online-booking/actions/bookingRequests";
import {
  findSuggestedAnimal,
  findSuggestedClient,
  listPendingRequests,
} from "../../../src/domains/online-booking/selectors/onlineBooking";
import { buildBookingRequest } from "../../support/bookingRequests";
import { buildAnimal, buildCache, buildClient, buildTreatmentType } from "../../support/records";

const CHOICES = {
  appointmentId: "appointment-1",
  clientId: "client-1",
  animalId: "animal-1",
  staffUserId: "user-1",
  start: "2027-05-04T08:00:00Z",
};

test.each([
  ["the same email", { email: "Freya@example.com" }, "client-1"],
  ["the same phone in another format", { phone: "+44 7700 900123" }, "client-1"],
  ["only the same name", { firstName: "Freya", lastName: "Lind" }, undefined],
])("the suggestion for a client with %s", (_description, clientFields, expectedId) => {
  const cache = buildCache({ clients: [buildClient(clientFields)] });

  const client = findSuggestedClient(cache, buildBookingRequest({ phone: "07700900123" }));

  expect(client?.id).toBe(expectedId);
});

test("a deceased animal of the requested name is not suggested", () => {
  const cache = buildCache({ animals: [buildAnimal({ name: "Tofu", deceasedOn: "2026-01-01" })] });

  expect(findSuggestedAnimal(cache, buildBookingRequest(), "client-1")).toBeUndefined();
});

test("pending requests are sorted by start", () => {
  const soonestRequest = buildBookingRequest({ id: "request-2", start: "2027-05-01T08:00:00Z" });
  const cache = buildCache({ bookingRequests: [buildBookingRequest(), soonestRequest] });

  expect(listPendingRequests(cache, 0)[0]).toEqual(soonestRequest);
});

test("a request past its expiry is no longer pending", () => {
  const request = buildBookingRequest();
  const cache = buildCache({ bookingRequests: [request] });

  expect(listPendingRequests(cache, Date.parse(request.expiresAt))).toEqual([]);
});

test.each([
  [["clients", "animals", "appointments"], {}],
  [["animals", "appointments"], { clients: [buildClient()] }],
  [["appointments"], { clients: [buildClient()], animals: [buildAnimal()] }],
])("an acceptance creates only the missing records: %j", (expectedCollections, records) => {
  const { recordPatches } = buildRequestAcceptance(
    buildCache(records),
    buildBookingRequest(),
    CHOICES,
    { allowOverlap: false },
  );

  const creations = recordPatches.filter((patch) => patch.isCreation);
  expect(creations.map((patch) => patch.collection)).toEqual(expectedCollections);
});

test("a request with an address becomes a home visit", () => {
  const request = buildBookingRequest({ address: "4 Mill Lane" });

  expect(buildRequestedAppointment(request, CHOICES)).toMatchObject({
    place: "home",
    address: "4 Mill Lane",
  });
});

test("an acceptance sends the current price", () => {
  const cache = buildCache({ treatmentTypes: [buildTreatmentType({ priceMinor: 2000 })] });

  const { request } = buildRequestAcceptance(cache, buildBookingRequest(), CHOICES, {});

  expect(request.body.appointment.items).toMatchObject([{ priceMinor: 2000 }]);
});
