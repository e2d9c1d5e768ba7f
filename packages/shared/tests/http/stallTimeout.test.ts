import { REQUEST_TIMEOUT_MS } from "../../src/http/httpClient";
import { createStallTimeout } from "../../src/http/stallTimeout";

beforeEach(() => jest.useFakeTimers());

test("a document may take a minute to start", () => {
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

test("the server may take a minute to answer a completed upload", () => {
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
