import { MemoryStore } from "./memoryPlatform";
import { MutationQueue } from "../../src/offline/queue/MutationQueue";

export function createQueue(store = new MemoryStore()) {
  return new MutationQueue({
    store,
    getLastPullTimeMs: () => 0,
    getSyncVersion: () => 0,
    runExclusive: (task) => task(),
  });
}

export function rejectFirstMutation(queue) {
  return queue.recordOutcome(queue.mutations[0], {
    rejection: { code: "invalid_input", message: "" },
  });
}

export async function createQueueWithRejection(...mutations) {
  const queue = createQueue();
  await queue.enqueueMutations(mutations);
  await rejectFirstMutation(queue);
  return queue;
}
