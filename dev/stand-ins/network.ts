import { NetworkError } from "../../src/core/errors";
import type {
  FileTransfer,
  FormRequest,
  NetworkMonitor,
  OpenSocket,
} from "../../src/core/services/network";
import type { BlobFileStore } from "./file-store";

export const network: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener("online", listener, { signal: subscription.signal });
    window.addEventListener("offline", listener, { signal: subscription.signal });
    return () => subscription.abort();
  },
};

export const openSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  const closeSocket = (): void => socket.close();
  // The browser's offline emulation leaves WebSockets connected. Airplane mode does not.
  window.addEventListener("offline", closeSocket);
  socket.onopen = (): void => (navigator.onLine ? handlers.onOpen() : closeSocket());
  socket.onmessage = (event): void => handlers.onMessage(String(event.data));
  socket.onclose = (): void => {
    window.removeEventListener("offline", closeSocket);
    handlers.onClose();
  };
  return { send: (text) => socket.send(text), close: closeSocket };
};

type HttpRequest = Pick<FormRequest, "url" | "headers" | "signal" | "onProgress"> & {
  method: string;
};

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendRequest(
  { method, url, headers, signal, onProgress }: HttpRequest,
  body?: FormData,
): Promise<{ status: number; content: Blob }> {
  return new Promise((resolve, reject) => {
    const rejectRequest = (): void =>
      reject(new NetworkError(`${method} ${url} received no response`));
    if (signal.aborted) {
      return rejectRequest();
    }
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = "blob";
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = (event): void => onProgress?.(event.loaded / event.total);
    request.onload = (): void => resolve({ status: request.status, content: request.response });
    request.onerror = rejectRequest;
    request.onabort = rejectRequest;
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}

export function createFileTransfer(files: BlobFileStore): FileTransfer {
  return {
    async sendForm({ fields = {}, file, ...request }) {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, value));
      if (file) {
        form.append(file.fieldName, await files.readFile(file.name), file.name);
      }
      const { status, content } = await sendRequest(request, form);
      return { status, body: await content.text() };
    },
    async downloadFile({ name, ...request }) {
      const { status, content } = await sendRequest({ method: "GET", ...request });
      if (status === 200) {
        await files.writeFile(name, content);
      }
      return { status };
    },
  };
}
