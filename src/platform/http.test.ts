import { fetchWithoutCache, openSocket } from "./http";

test("fetchWithoutCache forbids caching and passes the signal", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockResolvedValue(new Response());
  const { signal } = new AbortController();
  await fetchWithoutCache(new Request("https://api.test/sync"), { signal });
  const [request, options] = fetch.mock.calls[0];
  expect(request.headers.get("Cache-Control")).toBe("no-store");
  expect(options.signal).toBe(signal);
});

test("openSocket forwards the socket's events", () => {
  const socket = {};
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  const events: string[] = [];
  openSocket("wss://api.test/live", {
    onOpen: () => events.push("open"),
    onMessage: (text) => events.push(text),
    onClose: () => events.push("close"),
  });
  socket.onopen();
  socket.onmessage({ data: "pull" });
  socket.onclose();
  expect(events).toEqual(["open", "pull", "close"]);
});
