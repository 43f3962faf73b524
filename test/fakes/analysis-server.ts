import type { Schemas } from "../../src/core/api/types";
import { buildAnalysis, buildStudyImage } from "../builders";
import type { SignedInDevice } from "../devices";
import type { FakeRequest, FakeResponse, RouteHandler } from "./http";

export const UPLOAD_ROUTE = "POST /analysis";
export const STATUS_ROUTE = "GET /analysis/{jobId}";
export const OVERLAY_ROUTE = "GET /analysis/{jobId}/overlay";
export const SAVE_ROUTE = "POST /analysis/{jobId}/save";

export function buildDoneStatus(overrides: Partial<Schemas["AnalysisStatus"]> = {}) {
  const { width, height, landmarks, spineLengths } = buildStudyImage();
  const scores = { state: "done", error: null, vhs: 10.3, vlas: 2.1 };
  const image = { imageWidth: width, imageHeight: height, landmarks, spineLengths };
  return { ...buildAnalysis(), ...scores, ...image, ...overrides };
}

/** Serves the analysis routes. A job's id is its idempotency key, and each job counts once. */
export function serveAnalysis({ services: { http }, profile }: SignedInDevice) {
  const measuredJobIds = new Set<string>();
  const savedJobIds = new Set<string>();
  const getProfile = () => {
    const previews = profile.usage.previews + measuredJobIds.size;
    const saves = profile.usage.saves + savedJobIds.size;
    return { body: { ...profile, usage: { ...profile.usage, previews, saves } } };
  };
  const handlers: Record<string, RouteHandler> = {
    "GET /me": getProfile,
    [UPLOAD_ROUTE]: ({ headers }) => ({ body: { jobId: headers.get("Idempotency-Key") } }),
    [STATUS_ROUTE]: ({ parameters }) => {
      measuredJobIds.add(parameters.jobId!);
      return { body: buildDoneStatus() };
    },
    [OVERLAY_ROUTE]: () => ({ body: "overlay" }),
    "GET /analysis/{jobId}/thumbnail": () => ({ body: "thumbnail" }),
    "DELETE /analysis/{jobId}": () => ({}),
    [SAVE_ROUTE]: ({ parameters }) => {
      savedJobIds.add(parameters.jobId!);
      return getProfile();
    },
  };
  Object.entries(handlers).forEach(([route, handler]) => http.setRoute(route, handler));

  function answerOnce(route: string, handler: RouteHandler) {
    http.setRoute(route, (request) => {
      http.setRoute(route, handlers[route]!);
      return handler(request);
    });
  }

  return {
    answerOnce,
    /** Delays the next response of `route` until the returned function is called. */
    delayOnce(route: string) {
      let sendResponse!: (response: FakeResponse) => void;
      const response = new Promise<FakeResponse>((resolve) => (sendResponse = resolve));
      answerOnce(route, () => response);
      return sendResponse;
    },
    dropOnce: (route: string) => answerOnce(route, () => Promise.reject(new Error("Dropped"))),
    listRequests: (method: string, pathPattern: RegExp): FakeRequest[] =>
      http.requests.filter(
        (request) => request.method === method && pathPattern.test(request.path),
      ),
    listUploads: (): FakeRequest[] => http.requests.filter(({ path }) => path === "/analysis"),
  };
}
