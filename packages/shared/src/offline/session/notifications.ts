import type { AccessTokenSource } from "../../http/httpClient";
import { calculateRetryDelayMs } from "../queue/backoff";
import type { Socket, SyncPlatform } from "../storage/platform";

/** A half-open socket emits no event, so one that is idle for this long is replaced. */
export const SOCKET_IDLE_TIMEOUT_MS = 60_000;

interface SyncNotification {
  syncVersion: number;
  /** Every organisation in which the user is an active member. */
  orgIds?: string[];
}

interface NotificationOptions {
  platform: SyncPlatform;
  tokens: AccessTokenSource;
  orgId: string;
  onNotification: (notification: SyncNotification) => void;
  onDisconnect: () => void;
}

/** Keeps a WebSocket open, reconnecting with backoff, until the returned function is called. */
export function subscribeToNotifications({
  platform,
  tokens,
  orgId,
  onNotification,
  onDisconnect,
}: NotificationOptions): () => void {
  let activeSocket: Socket | undefined;
  /** The idle timeout while there is an activeSocket, and the reconnect delay otherwise. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSocket(): void {
    const socket = activeSocket;
    activeSocket = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    failureCount += 1;
    restartTimer(connectSocket, calculateRetryDelayMs(failureCount));
    onDisconnect();
  }

  async function sendSubscription(socket: Socket): Promise<void> {
    socket.send(
      JSON.stringify({ accessToken: await tokens.getAccessToken(), organisationId: orgId }),
    );
  }

  function connectSocket(): void {
    const socket = platform.openSocket(
      `${platform.apiUrl.replace(/^http/, "ws")}/sync/notifications?includeOrgIds=true`,
    );
    activeSocket = socket;
    restartTimer(scheduleReconnect, SOCKET_IDLE_TIMEOUT_MS);
    socket.addEventListener(
      "open",
      () => void sendSubscription(socket).catch(() => socket.close()),
    );
    socket.addEventListener("message", ({ data }) => {
      if (socket !== activeSocket) return;
      failureCount = 0;
      restartTimer(scheduleReconnect, SOCKET_IDLE_TIMEOUT_MS);
      onNotification(JSON.parse(String(data)) as SyncNotification);
    });
    socket.addEventListener("close", () => {
      if (socket === activeSocket) scheduleReconnect();
    });
  }

  connectSocket();
  return closeSocket;
}
