import { buildUpdateMutation } from "../../../src/offline/queue/mutationBuilders";
import { MemoryStore } from "../../support/memoryPlatform";
import { createQueue, rejectFirstMutation } from "../../support/mutationQueues";
import { buildClient } from "../../support/records";

const buildPhoneEdit = (phone) => buildUpdateMutation("clients", buildClient(), { phone });
const listPhones = (queue) => queue.mutations.map(({ request }) => request.body.phone);

let firstTab;
let secondTab;

beforeEach(() => {
  const store = new MemoryStore();
  firstTab = createQueue(store);
  secondTab = createQueue(store);
});

async function showRejectionInBothTabs() {
  await firstTab.enqueueMutations([buildPhoneEdit("111")]);
  await rejectFirstMutation(firstTab);
  await secondTab.loadFromStorage();
  return firstTab.mutations[0];
}

test("an edit is queued after those of another tab", async () => {
  await firstTab.enqueueMutations([buildPhoneEdit("111"), buildPhoneEdit("222")]);
  await secondTab.enqueueMutations([buildPhoneEdit("333")]);

  await firstTab.loadFromStorage();

  expect(listPhones(firstTab)).toEqual(["111", "222", "333"]);
});

test("a retry does not restore a change that another tab has corrected", async () => {
  const rejectedMutation = await showRejectionInBothTabs();
  await firstTab.replaceRejected(rejectedMutation, buildPhoneEdit("222"));

  await secondTab.retryRejected(rejectedMutation);

  expect(listPhones(secondTab)).toEqual(["222"]);
});

test("a correction of a change that another tab has discarded is queued last", async () => {
  const rejectedMutation = await showRejectionInBothTabs();
  await firstTab.enqueueMutations([buildPhoneEdit("222")]);
  await firstTab.discardRejected(rejectedMutation);

  await secondTab.replaceRejected(rejectedMutation, buildPhoneEdit("333"));

  expect(listPhones(secondTab)).toEqual(["222", "333"]);
});
