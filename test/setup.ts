import "@testing-library/react-native/dont-cleanup-after-each";
import { cleanupAsync, configure } from "@testing-library/react-native";

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

configure({ asyncUtilTimeout: 20_000 });

// The automatic cleanup yields to the event loop before it unmounts. A query, list or tab timer
// that is due then updates its component outside `act`.
afterEach(cleanupAsync);
