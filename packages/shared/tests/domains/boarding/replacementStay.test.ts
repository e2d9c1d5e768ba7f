import {
  buildReplacementMutations,
  planReplacementStay,
} from "../../../src/domains/boarding/actions/replacementStay";
import { buildStayTransition } from "../../../src/domains/boarding/actions/stays";
import { findRejectedCheckIn } from "../../../src/domains/boarding/selectors/rejectedCheckIn";
import { buildBox, buildMayInstant, buildStay } from "../../support/boardingRecords";
import { createQueueWithRejection } from "../../support/mutationQueues";
import { buildCache, buildLocation } from "../../support/records";

const CHECKED_IN_AT = buildMayInstant(4, "09:03");
const CHECKED_OUT_AT = buildMayInstant(4, "16:40");

async function listReplacementBodies({ otherStays = [], capacity = 1 } = {}) {
  const cache = buildCache({
    locations: [buildLocation()],
    boxes: [buildBox({ capacity }), buildBox({ id: "box-2", name: "Box 2" })],
    stays: [buildStay({ status: "cancelled" }), ...otherStays],
  });
  const { mutations } = await createQueueWithRejection(
    buildStayTransition("stay-1", "in", CHECKED_IN_AT),
    buildStayTransition("stay-1", "out", CHECKED_OUT_AT),
  );
  const { closedStay, replacement, location } = findRejectedCheckIn(cache, mutations[0], mutations);
  const stay = planReplacementStay(cache, closedStay, replacement, location);
  return buildReplacementMutations(stay, replacement).map(({ request }) => request.body);
}

test("the replacement of a cancelled stay keeps its box and the recorded times", async () => {
  expect(await listReplacementBodies()).toMatchObject([
    { boxId: "box-1" },
    { occurredAt: CHECKED_IN_AT },
    { occurredAt: CHECKED_OUT_AT },
  ]);
});

test("the replacement gets another box if the original has been reserved since", async () => {
  const [creation] = await listReplacementBodies({
    otherStays: [buildStay({ id: "stay-2", animalId: "animal-2" })],
  });

  expect(creation.boxId).toBe("box-2");
});

test("the replacement does not share its original box with another client", async () => {
  const otherStays = [buildStay({ id: "stay-2", animalId: "animal-2", clientId: "client-2" })];

  const [creation] = await listReplacementBodies({ otherStays, capacity: 2 });

  expect(creation.boxId).toBe("box-2");
});
