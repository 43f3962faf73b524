import createClient, { type Client } from "openapi-fetch";
import * as z from "zod";
import { ApiError, NetworkError } from "../errors";
import type { FormRequest } from "../services/network";
import type { Services } from "../services/services";
import { runWithTimeout } from "../timeout";
import type { paths } from "./schema.generated";
import type { ErrorCode } from "./types";

export const REQUEST_TIMEOUT_MS = 30_000;

/** Every method rejects with `ApiError` for an error status and `NetworkError` for no response. */
export interface ApiClient {
  /** Typed JSON routes. Wrap a call in `readData` to get its body. */
  routes: Client<paths>;
  /** Sends a multipart form to `path` and resolves to the response text. */
  sendForm(
    path: string,
    request: Omit<FormRequest, "url" | "headers"> & { headers?: Record<string, string> },
  ): Promise<string>;
  /** Downloads `path` to the `FileStore` file `name`. */
  downloadFile(path: string, name: string, signal: AbortSignal): Promise<void>;
}

export interface Authorization {
  token: string;
  /** Called when the server answers 401. */
  onRejected(): void;
}

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

function parseApiError(status: number, body: string): ApiError {
  try {
    const { code, message } = errorBodySchema.parse(JSON.parse(body));
    return new ApiError(status, code as ErrorCode, message);
  } catch {
    // A proxy in front of the API answers with plain text or HTML.
    const message =
      status === 413
        ? "That is too large to send."
        : "The server is not available right now. Try again in a moment.";
    return new ApiError(status, null, message);
  }
}

/** The client's token never changes, so a late request can never run as the next user. */
export function createApiClient(
  services: Pick<Services, "apiUrl" | "fetch" | "fileTransfer">,
  authorization?: Authorization,
): ApiClient {
  const headers: Record<string, string> = authorization
    ? { Authorization: `Bearer ${authorization.token}` }
    : {};

  function checkStatus(status: number, body: string): void {
    if (status === 401) {
      authorization?.onRejected();
    }
    if (status >= 300) {
      throw parseApiError(status, body);
    }
  }

  async function sendRequest(request: Request): Promise<Response> {
    const response = await runWithTimeout(
      { timeoutMs: REQUEST_TIMEOUT_MS, parentSignal: request.signal },
      (signal) =>
        services.fetch(request, { signal }).catch((error: unknown) => {
          throw new NetworkError(`${request.method} ${request.url} failed: ${String(error)}`);
        }),
    );
    if (!response.ok) {
      checkStatus(response.status, await response.text());
    }
    return response;
  }

  return {
    routes: createClient<paths>({ baseUrl: services.apiUrl, headers, fetch: sendRequest }),

    async sendForm(path, request) {
      const { status, body } = await services.fileTransfer.sendForm({
        ...request,
        url: services.apiUrl + path,
        headers: { ...headers, ...request.headers },
      });
      checkStatus(status, body);
      return body;
    },

    async downloadFile(path, name, signal) {
      const url = services.apiUrl + path;
      const { status } = await services.fileTransfer.downloadFile({ url, headers, name, signal });
      checkStatus(status, "");
    },
  };
}

/** Resolves to the body of a `routes` call. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) {
    throw new NetworkError("The response has no body");
  }
  return data;
}
