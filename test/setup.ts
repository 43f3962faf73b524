import { configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 20_000 });

// The app's queries, lists and sync update from real timers, and the tests wait for conditions.
// React's warning about an update outside `act` would depend on timing only.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
