import { NetworkError } from "../../src/core/errors";
import type { Services } from "../../src/core/services/services";
import type { FakeFileStore } from "./storage";

export const API_URL = "https://api.test";

export interface FakeRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Headers;
  /** The JSON body, or the fields of a form with the file's content under its field name. */
  body: unknown;
  /** The values of the route's `{placeholders}`. */
  parameters: Record<string, string>;
}

export interface FakeResponse {
  /** Defaults to 200, or to 204 without a body. */
  status?: number;
  body?: unknown;
}

export type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export interface FakeHttp extends Pick<Services, "fetch" | "fileTransfer"> {
  requests: FakeRequest[];
  /** `route` is a method and an OpenAPI path, as in "GET /analysis/{jobId}". */
  setRoute(route: string, handler: RouteHandler): void;
}

export function buildErrorResponse(status: number, code: string, message: string): FakeResponse {
  return { status, body: { code, message } };
}

/** Serves `fetch` and `fileTransfer` from route handlers. A handler that throws drops the connection. */
export function createFakeHttp(files: FakeFileStore, isOnline: () => boolean): FakeHttp {
  const handlers = new Map<string, RouteHandler>();
  const requests: FakeRequest[] = [];

  async function handleRequest(method: string, url: string, headers: Headers, body: unknown) {
    const { pathname: path, searchParams: query } = new URL(url);
    for (const [route, handler] of handlers) {
      const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`);
      const match = pattern.exec(`${method} ${path}`);
      if (match) {
        const request = { method, path, query, headers, body, parameters: { ...match.groups } };
        requests.push(request);
        return handler(request);
      }
    }
    requests.push({ method, path, query, headers, body, parameters: {} });
    return buildErrorResponse(404, "not_found", `No fake route for ${method} ${path}`);
  }

  function sendRequest(signal: AbortSignal, ...request: Parameters<typeof handleRequest>) {
    return new Promise<{ status: number; body: unknown }>((resolve, reject) => {
      const failRequest = () => reject(new NetworkError(`${request[0]} ${request[1]} failed`));
      if (!isOnline() || signal.aborted) {
        return failRequest();
      }
      signal.addEventListener("abort", failRequest);
      handleRequest(...request).then(
        ({ status, body }) => resolve({ status: status ?? (body === undefined ? 204 : 200), body }),
        failRequest,
      );
    });
  }

  return {
    requests,
    setRoute: (route, handler) => void handlers.set(route, handler),

    async fetch(request, { signal }) {
      const text = await request.text();
      const json = text === "" ? undefined : JSON.parse(text);
      const reply = await sendRequest(signal, request.method, request.url, request.headers, json);
      return new Response(JSON.stringify(reply.body), { status: reply.status });
    },

    fileTransfer: {
      async sendForm({ method, url, headers, fields, file, signal, onProgress }) {
        const form = {
          ...fields,
          ...(file && { [file.fieldName]: files.contents.get(file.name) }),
        };
        onProgress?.(0.5);
        const reply = await sendRequest(signal, method, url, new Headers(headers), form);
        return { status: reply.status, body: JSON.stringify(reply.body) ?? "" };
      },
      async downloadFile({ url, headers, name, signal }) {
        const reply = await sendRequest(signal, "GET", url, new Headers(headers), undefined);
        if (reply.status === 200) {
          files.contents.set(name, String(reply.body));
        }
        return { status: reply.status };
      },
    },
  };
}
