import { buildClientDeletion } from "../../../src/domains/workflows/actions/deletion";
import { planRestoration } from "../../../src/domains/workflows/actions/restoration";
import { buildBox, buildStay } from "../../support/boardingRecords";
import {
  applyMutations,
  buildAnimal,
  buildAppointment,
  buildCache,
  buildClient,
  buildLocation,
  buildMembership,
  listIds,
} from "../../support/records";

const earlierDeletedAnimal = buildAnimal({ id: "animal-2", deletedAt: "2020-01-01T08:00:00Z" });

/** Queues the deletion of a client with an appointment and a stay, then a restoration. */
function deleteAndRestore({
  collection = "clients",
  id = "client-1",
  appointments = [],
  stays = [],
} = {}) {
  const cache = buildCache({
    locations: [buildLocation()],
    memberships: [buildMembership()],
    boxes: [buildBox()],
    clients: [buildClient()],
    animals: [buildAnimal(), earlierDeletedAnimal],
    appointments: [buildAppointment(), ...appointments],
    stays: [buildStay(), ...stays],
  });
  const deletion = buildClientDeletion(cache, "client-1");
  cache.setPatches(deletion.recordPatches);
  const { mutations, lostBookings } = planRestoration(cache, cache.getRecord(collection, id));
  applyMutations(cache, [deletion, ...mutations]);
  return { cache, lostBookings };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-05-01T08:00:00Z") }));
afterEach(() => jest.useRealTimers());

test("restoring a client restores only the animals deleted with them", () => {
  expect(listIds(deleteAndRestore().cache.listRecords("animals"))).toEqual(["animal-1"]);
});

test("restoring an animal restores its client", () => {
  const { cache } = deleteAndRestore({ collection: "animals", id: "animal-2" });

  expect(listIds(cache.listRecords("clients"))).toEqual(["client-1"]);
});

test("restoring an animal leaves the appointment of a deleted sibling", () => {
  const { cache } = deleteAndRestore({ collection: "animals", id: "animal-2" });

  expect(cache.listRecords("appointments")).toEqual([]);
});

test("bookings whose time and box are free are restored", () => {
  const { cache } = deleteAndRestore();

  expect(cache.getRecord("appointments", "appointment-1").deletedAt).toBeNull();
  expect(cache.getRecord("stays", "stay-1").status).toBe("reserved");
});

test("bookings whose time or box is taken are reported", () => {
  const otherClient = { animalId: "animal-3", clientId: "client-3" };

  const { lostBookings } = deleteAndRestore({
    appointments: [buildAppointment({ id: "appointment-2", ...otherClient })],
    stays: [buildStay({ id: "stay-2", ...otherClient })],
  });

  expect(listIds(lostBookings)).toEqual(["appointment-1", "stay-1"]);
});
