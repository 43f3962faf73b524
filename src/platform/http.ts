import type { OpenSocket } from "../core/services/network";
import type { Services } from "../core/services/services";

/** Without `no-store`, Android writes every GET response, patient records included, to its cache. */
export const fetchWithoutCache: Services["fetch"] = (request, options) => {
  request.headers.set("Cache-Control", "no-store");
  return fetch(request, options);
};

/** React Native follows every `error` event with `close`, so `onClose` covers both. */
export const openSocket: OpenSocket = (url, { onOpen, onMessage, onClose }) => {
  const socket = new WebSocket(url);
  socket.onopen = (): void => onOpen();
  socket.onmessage = ({ data }): void => onMessage(String(data));
  socket.onclose = (): void => onClose();
  return socket;
};
