import {
  getRequestedSchedule,
  planRequestedStay,
} from "../../../src/domains/online-booking/selectors/requestedStay";
import { buildBox, buildStay } from "../../support/boardingRecords";
import { buildBookingRequest } from "../../support/bookingRequests";
import { buildAnimal, buildCache, buildLocation } from "../../support/records";

const REQUEST = buildBookingRequest({
  stayKind: "boarding",
  groupId: "group-1",
  species: "dog",
  end: "2027-05-06T15:00:00Z",
});
const BOXES = [buildBox(), buildBox({ id: "box-2", name: "Box 2", capacity: 2 })];

/** The requested animal is not in the cache. */
function suggestBoxId(records, clientId) {
  const cache = buildCache({ boxes: BOXES, animals: [buildAnimal()], ...records });
  const location = buildLocation();
  const schedule = getRequestedSchedule(cache, REQUEST, location.timezone);
  const choices = { stayId: "new-stay", animalId: "new-animal", clientId, schedule };
  return planRequestedStay(cache, REQUEST, choices, { location, nowMs: 0 }).stays[0].boxId;
}

test("the suggested box has room for a pending companion", () => {
  const bookingRequests = [REQUEST, { ...REQUEST, id: "request-2" }];

  expect(suggestBoxId({ bookingRequests }, "new-client")).toBe("box-2");
});

test("a new animal joins its household's box", () => {
  expect(suggestBoxId({ stays: [buildStay({ boxId: "box-2" })] }, "client-1")).toBe("box-2");
});

test("a new client's animal gets an empty box", () => {
  expect(suggestBoxId({ stays: [buildStay({ boxId: "box-2" })] }, "new-client")).toBe("box-1");
});
