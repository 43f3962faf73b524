export interface NetworkMonitor {
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export interface FormRequest {
  method: "POST" | "PUT";
  url: string;
  headers: Record<string, string>;
  fields?: Record<string, string>;
  /** A file in the `FileStore`, sent as the multipart part `fieldName`. */
  file?: { fieldName: string; name: string };
  signal: AbortSignal;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Destination in the `FileStore`. It is written only by a complete 200 response. */
  name: string;
  signal: AbortSignal;
}

/**
 * Both methods resolve for every HTTP status. They reject with `NetworkError` when the connection
 * fails or `signal` aborts, and `downloadFile` rejects with `StorageFullError` on a full disk.
 */
export interface FileTransfer {
  sendForm(request: FormRequest): Promise<{ status: number; body: string }>;
  downloadFile(request: DownloadRequest): Promise<{ status: number }>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;
