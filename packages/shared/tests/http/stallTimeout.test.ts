import { REQUEST_TIMEOUT_MS } from "../../src/http/httpClient";
import { createStallTimeout } from "../../src/http/stallTimeout";

beforeEach(() => jest.useFakeTimers());

test("a 60-second delay before the first byte does not time out", () => {
  const { signal } = createStallTimeout();

  jest.advanceTimersByTime(60_000);

  expect(signal.aborted).toBe(false);
});

test("a transfer that stalls after its start is aborted", () => {
  const { signal, reportProgress } = createStallTimeout();
  reportProgress();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(signal.aborted).toBe(true);
});

test("a 60-second delay after a completed upload does not time out", () => {
  const { signal, reportProgress, waitForResponse } = createStallTimeout();
  reportProgress();
  waitForResponse();

  jest.advanceTimersByTime(60_000);

  expect(signal.aborted).toBe(false);
});

test("the overdue timer of a resumed app does not abort the transfer", () => {
  const { signal, reportProgress } = createStallTimeout();
  reportProgress();

  // React Native fires each overdue timer once, however long the suspension was.
  jest.setSystemTime(Date.now() + 10 * REQUEST_TIMEOUT_MS);
  jest.runOnlyPendingTimers();

  expect(signal.aborted).toBe(false);
});
