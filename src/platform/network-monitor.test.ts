import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createNetworkMonitor } from "./network-monitor";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

function emitState(state) {
  jest.mocked(NetInfo.addEventListener).mock.calls[0][0](state);
}

test("is online before the first event", () => {
  expect(createNetworkMonitor().isOnline()).toBe(true);
});

test.each([
  [{ type: "unknown", isConnected: false }, true],
  [{ type: "wifi", isConnected: true, isInternetReachable: false }, true],
  [{ type: "wifi", isConnected: false }, false],
  [{ type: "none", isConnected: false }, false],
])("the state %j gives isOnline %p", (state, expected) => {
  const monitor = createNetworkMonitor();
  emitState(state);
  expect(monitor.isOnline()).toBe(expected);
});

test("notifies a listener once per change, until it unsubscribes", () => {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);
  emitState({ type: "wifi", isConnected: true });
  emitState({ type: "none", isConnected: false });
  unsubscribe();
  emitState({ type: "wifi", isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});

test("disables the reachability polling before it subscribes", () => {
  createNetworkMonitor();
  const { calls, invocationCallOrder } = jest.mocked(NetInfo.configure).mock;
  expect(calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(
    jest.mocked(NetInfo.addEventListener).mock.invocationCallOrder[0],
  );
});

test("refreshes the state when the app returns to the foreground", () => {
  createNetworkMonitor();
  jest.mocked(AppState.addEventListener).mock.calls[0][1]("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
