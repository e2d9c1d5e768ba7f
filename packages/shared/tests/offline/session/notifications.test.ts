import { EventEmitter } from "node:events";

import {
  SOCKET_IDLE_TIMEOUT_MS,
  subscribeToNotifications,
} from "../../../src/offline/session/notifications";

const MAX_FIRST_RETRY_DELAY_MS = 4_000;

/** Like a half-open socket, it emits nothing when it is closed. */
class FakeSocket extends EventEmitter {
  addEventListener = this.on;
  close = jest.fn();
}

let sockets;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  function openSocket() {
    sockets.push(new FakeSocket());
    return sockets.at(-1);
  }
  unsubscribe = subscribeToNotifications({
    platform: { apiUrl: "http://localhost", openSocket },
    onNotification: jest.fn(),
    onDisconnect: jest.fn(),
  });
});

afterEach(() => unsubscribe());

test("an idle socket is replaced", () => {
  jest.advanceTimersByTime(SOCKET_IDLE_TIMEOUT_MS + MAX_FIRST_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(2);
  expect(sockets[0].close).toHaveBeenCalled();
});

test("a message restarts the idle timeout", () => {
  jest.advanceTimersByTime(SOCKET_IDLE_TIMEOUT_MS - 1);
  sockets[0].emit("message", { data: '{"syncVersion": 7}' });

  jest.advanceTimersByTime(SOCKET_IDLE_TIMEOUT_MS - 1);

  expect(sockets[0].close).not.toHaveBeenCalled();
});

test("a late close event of a replaced socket leaves the new socket open", () => {
  jest.advanceTimersByTime(SOCKET_IDLE_TIMEOUT_MS + MAX_FIRST_RETRY_DELAY_MS);

  sockets[0].emit("close");

  expect(sockets[1].close).not.toHaveBeenCalled();
});

test("unsubscribing stops reconnecting", () => {
  unsubscribe();

  sockets[0].emit("close");

  expect(jest.getTimerCount()).toBe(0);
});
