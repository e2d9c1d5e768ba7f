import { buildStayTransition } from "../../../src/domains/boarding/actions/stays";
import { MutationSender } from "../../../src/offline/queue/MutationSender";
import { MemoryStore } from "../../support/memoryPlatform";
import { createQueue } from "../../support/mutationQueues";

const SEND_DELAY_MS = 5000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startSending(...laterMutations) {
  const store = new MemoryStore();
  const queue = createQueue(store);
  const checkIn = { ...buildStayTransition("stay-1", "in"), sendDelayMs: SEND_DELAY_MS };
  const request = jest.fn().mockResolvedValue({ headers: { "x-sync-version": "1" } });
  await queue.enqueueMutations([checkIn, ...laterMutations]);
  void new MutationSender(queue, { request }, () => []).sendMutations(0);
  return { store, queue, checkIn, request };
}

test.each([
  [SEND_DELAY_MS - 1, 0],
  [SEND_DELAY_MS, 2],
])(
  "after %i ms a delayed mutation and the next make %i requests",
  async (elapsedMs, expectedCount) => {
    const { request } = await startSending(buildStayTransition("stay-2", "in"));

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(request).toHaveBeenCalledTimes(expectedCount);
  },
);

test("a delayed mutation is stored at once", async () => {
  const restartedQueue = createQueue((await startSending()).store);

  await restartedQueue.loadFromStorage();

  expect(restartedQueue.mutations).toHaveLength(1);
});

test("an undone mutation is never sent", async () => {
  const { queue, checkIn, request } = await startSending();

  await queue.undoMutations([checkIn]);
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);

  expect(request).not.toHaveBeenCalled();
});

test("a sent mutation cannot be undone", async () => {
  const { queue, checkIn } = await startSending();

  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);

  expect(await queue.undoMutations([checkIn])).toBe(false);
});
