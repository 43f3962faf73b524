import type { Socket } from "../../../core/services/network";
import type { Services } from "../../../core/services/services";
import { getBackoffDelayMs } from "../domain/backoff";

/** Calls `onSignal` for each pull notification, and reconnects until `signal` aborts. */
export function listenForUpdates(
  { apiUrl, openSocket }: Pick<Services, "apiUrl" | "openSocket">,
  token: string,
  onSignal: () => void,
  signal: AbortSignal,
): void {
  const url = `${apiUrl.replace(/^http/, "ws")}/sync/live`;
  let socket: Socket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    socket = openSocket(url, {
      // In a message, because proxies log URLs.
      onOpen: () => socket.send(token),
      onMessage() {
        failureCount = 0;
        onSignal();
      },
      onClose() {
        if (!signal.aborted) {
          failureCount += 1;
          reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(failureCount));
        }
      },
    });
  }

  connectSocket();
  signal.addEventListener("abort", () => {
    clearTimeout(reconnectTimer);
    socket.close();
  });
}
