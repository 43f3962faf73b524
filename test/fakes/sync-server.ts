import type { OpenSocket, SocketHandlers } from "../../src/core/services/network";
import type { RecordSet } from "../../src/features/sync/domain/wire-records";
import { buildErrorResponse, type FakeHttp, type FakeRequest, type FakeResponse } from "./http";
import { FakeSyncRecords } from "./sync-records";

const NOT_FOUND = buildErrorResponse(404, "not_found", "This item no longer exists.");

/** Wraps each request. It can delay it, replace the response, or throw to drop the connection. */
export type Interceptor = (
  request: FakeRequest,
  serveRequest: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

export type FakeSyncServer = ReturnType<typeof createFakeSyncServer>;

/** The in-memory sync server of one clinic. `test/sync/contract.ts` also runs on the real one. */
export function createFakeSyncServer({ getTimeMs = Date.now, pageSize = 500 } = {}) {
  const sockets = new Set<SocketHandlers>();
  const originals = new Map<string, unknown>();
  const records = new FakeSyncRecords(getTimeMs, () =>
    queueMicrotask(() => sockets.forEach((socket) => socket.onMessage("pull"))),
  );
  const findMeasurement = ({ parameters }: FakeRequest) =>
    records.listMeasurements().find(({ imageId }) => imageId === parameters.imageId);

  const routes: Record<string, (request: FakeRequest) => FakeResponse> = {
    "GET /sync": ({ query }) => ({
      body: records.readPage(query.get("since"), Number(query.get("limit") ?? pageSize)),
    }),
    "POST /sync": ({ body }) => ({ body: records.pushChanges(body as RecordSet) }),
    "PUT /images/{imageId}"(request) {
      const measurement = findMeasurement(request);
      if (measurement?.image?.remotePath === null) {
        originals.set(measurement.image.id, (request.body as { image: unknown }).image);
        records.markImageStored(measurement);
      }
      return measurement ? {} : NOT_FOUND;
    },
    /** A derived variant's content is its name. */
    "GET /images/{imageId}"(request) {
      const image = findMeasurement(request)?.image;
      const variant = request.query.get("variant");
      if (!image?.remotePath) {
        return NOT_FOUND;
      }
      return { body: variant === "original" ? originals.get(image.id) : variant };
    },
  };

  const openSocket: OpenSocket = (_url, handlers) => {
    queueMicrotask(handlers.onOpen);
    return {
      send() {
        sockets.add(handlers);
        handlers.onMessage("pull");
      },
      close: () => void sockets.delete(handlers),
    };
  };

  return {
    records,
    openSocket,
    addRoutes(http: FakeHttp, intercept: Interceptor = (_, serveRequest) => serveRequest()) {
      for (const [route, handler] of Object.entries(routes)) {
        http.setRoute(route, (request) => intercept(request, () => handler(request)));
      }
    },
  };
}
