import "../../test/native-platform";
import NativeFormData from "react-native/Libraries/Network/FormData";
import {
  createNativeError,
  downloadFile,
  listPaths,
  stopDownload,
  writeFiles,
} from "../../test/fakes/native-fs";
import { NetworkError, StorageFullError } from "../core/errors";
import { fileStore } from "./file-store";
import { fileTransfer } from "./file-transfer";

const url = "https://api.test/images/1";
const headers = { Authorization: "Bearer token" };
let controller: AbortController;

beforeEach(() => {
  controller = new AbortController();
});

describe("sendForm", () => {
  let xhr;

  beforeEach(() => {
    xhr = {
      upload: {},
      open: jest.fn(),
      setRequestHeader: jest.fn(),
      send: jest.fn(),
      abort: jest.fn(() => xhr.onabort()),
    };
    Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: jest.fn(() => xhr) });
  });

  function sendForm(overrides = {}) {
    const { signal } = controller;
    return fileTransfer.sendForm({ method: "PUT", url, headers, signal, ...overrides });
  }

  test("sends the headers, the fields and the stored file", () => {
    void sendForm({ fields: { key: "1" }, file: { fieldName: "image", name: "a.jpg" } });
    expect(xhr.open).toHaveBeenCalledWith("PUT", url);
    expect(xhr.setRequestHeader).toHaveBeenCalledWith("Authorization", "Bearer token");
    expect(xhr.send.mock.calls[0][0].getParts()).toMatchObject([
      { fieldName: "key", string: "1" },
      { fieldName: "image", uri: fileStore.getUri("a.jpg"), name: "a.jpg", type: "image/jpeg" },
    ]);
  });

  test("resolves for an error status", async () => {
    const response = sendForm();
    Object.assign(xhr, { status: 413, responseText: "Too large" }).onload();
    expect(await response).toEqual({ status: 413, body: "Too large" });
  });

  test("reports progress only when the total is known", () => {
    const onProgress = jest.fn();
    void sendForm({ onProgress });
    xhr.upload.onprogress({ loaded: 10, total: -1 });
    xhr.upload.onprogress({ loaded: 25, total: 100 });
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test.each(["onerror", "ontimeout"])("rejects with NetworkError on %s", async (handlerName) => {
    const response = sendForm();
    xhr[handlerName]();
    await expect(response).rejects.toThrow(NetworkError);
  });

  test("aborts the request with its signal", async () => {
    const response = sendForm();
    controller.abort();
    await expect(response).rejects.toThrow(NetworkError);
  });

  test("sends nothing when the signal is already aborted", async () => {
    controller.abort();
    await expect(sendForm()).rejects.toThrow(NetworkError);
    expect(xhr.send).not.toHaveBeenCalled();
  });
});

describe("downloadFile", () => {
  /** Starts a download whose native job writes its file and then settles as `getOutcome` does. */
  function startDownload(getOutcome: () => Promise<unknown>) {
    downloadFile.mockImplementation(({ toFile }) => {
      writeFiles(toFile);
      return { jobId: 7, promise: getOutcome() };
    });
    return fileTransfer.downloadFile({ url, headers, name: "a.jpg", signal: controller.signal });
  }

  const createPendingPromise = () => new Promise(() => {});

  test("stores a 200 response, bypassing the HTTP cache", async () => {
    expect(await startDownload(async () => ({ statusCode: 200 }))).toEqual({ status: 200 });
    expect(await fileStore.listFiles()).toEqual(["a.jpg"]);
    expect(downloadFile.mock.calls[0][0]).toMatchObject({
      fromUrl: url,
      headers,
      cacheable: false,
    });
  });

  test.each([206, 404])("stores nothing for status %d", async (status) => {
    expect(await startDownload(async () => ({ statusCode: status }))).toEqual({ status });
    expect(listPaths()).toEqual([]);
  });

  test.each([
    ["unexpected end of stream", NetworkError],
    ["write failed: ENOSPC (No space left on device)", StorageFullError],
  ])("maps the failure %p and deletes the partial file", async (message, ErrorType) => {
    const download = startDownload(() => Promise.reject(createNativeError("RNFS", message)));
    await expect(download).rejects.toThrow(ErrorType);
    expect(listPaths()).toEqual([]);
  });

  test("rejects when iOS suspends an interrupted download as resumable", async () => {
    const download = startDownload(createPendingPromise);
    downloadFile.mock.calls[0][0].resumable();
    await expect(download).rejects.toThrow(NetworkError);
  });

  test("an abort stops the job and rejects without waiting for it", async () => {
    const download = startDownload(createPendingPromise);
    controller.abort();
    await expect(download).rejects.toThrow(NetworkError);
    expect(stopDownload).toHaveBeenCalledWith(7);
  });
});
