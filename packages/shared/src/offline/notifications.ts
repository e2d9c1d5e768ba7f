import type { AccessTokenSource } from "../http/httpClient";
import { calculateRetryDelayMs } from "./backoff";
import type { Socket, SyncPlatform } from "./platform";

interface NotificationOptions {
  platform: SyncPlatform;
  tokens: AccessTokenSource;
  orgId: string;
  onVersion: (syncVersion: number) => void;
  onDisconnect: () => void;
}

/** Keeps a WebSocket open, reconnecting with backoff, until the returned function is called. */
export function subscribeToNotifications({
  platform,
  tokens,
  orgId,
  onVersion,
  onDisconnect,
}: NotificationOptions): () => void {
  let socket: Socket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  async function sendSubscription(): Promise<void> {
    socket.send(
      JSON.stringify({ accessToken: await tokens.getAccessToken(), organisationId: orgId }),
    );
  }

  function connectSocket(): void {
    socket = platform.openSocket(`${platform.apiUrl.replace(/^http/, "ws")}/sync/notifications`);
    socket.addEventListener("open", () => void sendSubscription().catch(() => socket.close()));
    socket.addEventListener("message", ({ data }) => {
      failureCount = 0;
      onVersion((JSON.parse(String(data)) as { syncVersion: number }).syncVersion);
    });
    socket.addEventListener("close", () => {
      if (!isSubscribed) return;
      failureCount += 1;
      reconnectTimer = setTimeout(connectSocket, calculateRetryDelayMs(failureCount));
      onDisconnect();
    });
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket.close();
  };
}
