import { downloadFile as startDownload, stopDownload } from "@dr.pogodin/react-native-fs";
import { v4 as createUuid } from "uuid";
import { NetworkError, StorageFullError } from "../core/errors";
import type { DownloadRequest, FileTransfer, FormRequest } from "../core/services/network";
import { fileStore, moveIntoStore } from "./file-store";
import { isStorageFull } from "./native-errors";
import { deleteIfExists, TEMPORARY_DIRECTORY } from "./paths";
import { PARTIAL_DOWNLOAD_EXTENSION } from "./temporary-files";

const CONNECTION_TIMEOUT_MS = 15_000;

function createFormData({ fields = {}, file }: FormRequest): FormData {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  if (file) {
    const { fieldName, name } = file;
    form.append(fieldName, { uri: fileStore.getUri(name), name, type: "image/jpeg" });
  }
  return form;
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendForm(request: FormRequest): Promise<{ status: number; body: string }> {
  const { method, url, headers, signal, onProgress } = request;
  return new Promise((resolve, reject) => {
    const rejectRequest = (): void => reject(new NetworkError(`${method} ${url} has no response`));
    if (signal.aborted) {
      rejectRequest();
      return;
    }
    const xhr = new XMLHttpRequest();
    const abortRequest = (): void => xhr.abort();
    xhr.open(method, url);
    Object.entries(headers).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    xhr.upload.onprogress = ({ loaded, total }): void => {
      if (total > 0) {
        onProgress?.(loaded / total);
      }
    };
    xhr.onload = (): void => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = rejectRequest;
    xhr.onabort = rejectRequest;
    // iOS reports its own 60 s idle limit as a timeout event, although `timeout` is not set.
    xhr.ontimeout = rejectRequest;
    xhr.onloadend = (): void => signal.removeEventListener("abort", abortRequest);
    signal.addEventListener("abort", abortRequest);
    xhr.send(createFormData(request));
  });
}

/** Resolves to the HTTP status. */
function downloadToPath({ url, headers, signal }: DownloadRequest, path: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const rejectDownload = (cause: unknown): void => {
      const ErrorType = isStorageFull(cause) ? StorageFullError : NetworkError;
      reject(new ErrorType(`GET ${url} failed: ${String(cause)}`, { cause }));
    };
    if (signal.aborted) {
      rejectDownload("aborted");
      return;
    }
    const { jobId, promise } = startDownload({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // When iOS could resume an interrupted download, it calls this and never settles `promise`.
      resumable: () => rejectDownload("interrupted"),
    });
    const abortDownload = (): void => {
      stopDownload(jobId);
      // Android checks for a stop only between two reads, so a stalled download would not reject.
      rejectDownload("aborted");
    };
    signal.addEventListener("abort", abortDownload);
    void promise
      .then(({ statusCode }) => resolve(statusCode), rejectDownload)
      .finally(() => signal.removeEventListener("abort", abortDownload));
  });
}

async function downloadFile(request: DownloadRequest): Promise<{ status: number }> {
  const partialPath = `${TEMPORARY_DIRECTORY}/${createUuid()}.${PARTIAL_DOWNLOAD_EXTENSION}`;
  try {
    const status = await downloadToPath(request, partialPath);
    if (status === 200) {
      await moveIntoStore(partialPath, request.name);
    }
    return { status };
  } finally {
    await deleteIfExists(partialPath);
  }
}

export const fileTransfer: FileTransfer = { sendForm, downloadFile };
