import { listBlockedMutations } from "../../../src/offline/queue/blocking";
import { getTargetPatch } from "../../../src/offline/queue/mutation";
import { buildUpdateMutation } from "../../../src/offline/queue/mutationBuilders";
import { createQueueWithRejection } from "../../support/mutationQueues";
import { buildAppointment, buildCache, buildLocation } from "../../support/records";

const FRIDAY = { kind: "opening", weekday: 4, from: "09:00", to: "18:00" };
const SATURDAY = { ...FRIDAY, weekday: 5 };
const SHORT_FRIDAY = { ...FRIDAY, to: "16:00" };

const location = buildLocation({ hoursRules: [FRIDAY, SATURDAY] });
const fridayEdit = buildUpdateMutation("locations", location, {
  hoursRules: [SHORT_FRIDAY, SATURDAY],
});
const saturdayClosure = buildUpdateMutation("locations", location, { hoursRules: [FRIDAY] });

test("an edit of hours names only the changed weekday", () => {
  expect(getTargetPatch(saturdayClosure).changedKeys).toEqual({ hoursRules: ["5"] });
});

test("removing a treatment does not name the one that follows it", () => {
  const items = ["bath", "cut"].map((treatmentTypeId, order) => ({
    treatmentTypeId,
    minutes: 30,
    order,
  }));

  const mutation = buildUpdateMutation("appointments", buildAppointment({ items }), {
    items: [{ ...items[1], order: 0 }],
  });

  expect(getTargetPatch(mutation).changedKeys).toEqual({ items: ["bath"] });
});

test("a queued edit shows together with a colleague's edit of another weekday", () => {
  const cache = buildCache({ locations: [buildLocation({ hoursRules: [FRIDAY] })] });

  cache.setPatches(fridayEdit.recordPatches);

  expect(cache.getRecord("locations", location.id).hoursRules).toEqual([SHORT_FRIDAY]);
});

test("a rejected weekday does not block another", async () => {
  const queue = await createQueueWithRejection(fridayEdit, saturdayClosure);

  expect(listBlockedMutations(queue.mutations)).toEqual([]);
});

test("a corrected weekday keeps a pending edit of another", async () => {
  const queue = await createQueueWithRejection(fridayEdit, saturdayClosure);

  await queue.replaceRejected(queue.mutations[0], fridayEdit);

  expect(queue.mutations[1]).toMatchObject(saturdayClosure);
});
