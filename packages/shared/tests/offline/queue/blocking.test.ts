import { buildStayTransition, buildStayUpdate } from "../../../src/domains/boarding/actions/stays";
import { listBlockedMutations } from "../../../src/offline/queue/blocking";
import {
  buildCommandMutation,
  buildPatch,
  buildUpdateMutation,
} from "../../../src/offline/queue/mutationBuilders";
import { buildStay } from "../../support/boardingRecords";
import { createQueueWithRejection } from "../../support/mutationQueues";
import { buildClient } from "../../support/records";

const stay = buildStay({ status: "in" });
const buildMove = (boxId) => buildStayUpdate(stay, { ...stay, boxId });
const buildEdit = (fields) => buildUpdateMutation("clients", buildClient(), fields);
const checkIn = buildStayTransition(stay.id, "in");
const checkOut = buildStayTransition(stay.id, "out");
const restoration = buildCommandMutation("restore", {}, [
  buildPatch("clients", "client-1", { deletedAt: null }),
]);

test.each([
  ["move", "a check-out", buildMove("box-2"), checkOut],
  ["move", "a move to another box", buildMove("box-2"), buildMove("box-3")],
  ["email", "an edit of the notes", buildEdit({ email: "anna.@x" }), buildEdit({ notes: "Shy" })],
])("a rejected %s does not block %s", async (_name, _laterName, mutation, laterMutation) => {
  const queue = await createQueueWithRejection(mutation, laterMutation);

  expect(listBlockedMutations(queue.mutations)).toEqual([]);
});

test.each([
  ["check-in", "the check-out", checkIn, checkOut],
  ["text", "its continuation", buildEdit({ notes: "Shy" }), buildEdit({ notes: "Shy. Deaf" })],
  ["restoration", "an edit", restoration, buildEdit({ phone: "111" })],
])("a rejected %s blocks %s", async (_name, _laterName, mutation, laterMutation) => {
  const queue = await createQueueWithRejection(mutation, laterMutation);

  expect(listBlockedMutations(queue.mutations)).toEqual([queue.mutations[1]]);
});
