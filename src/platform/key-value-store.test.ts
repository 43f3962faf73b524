import "../../test/native-platform";
import { StorageFullError } from "../core/errors";
import { createKeyValueStore } from "./key-value-store";

const mockStorage = { setItem: jest.fn(), setMany: jest.fn(), removeMany: jest.fn() };

jest.mock("@react-native-async-storage/async-storage", () => ({
  createAsyncStorage: () => mockStorage,
}));

test.each([
  ["setItem", "setItem", ["key", "value"]],
  ["setItems", "setMany", [{ key: "value" }]],
  ["removeItems", "removeMany", [["key"]]],
])("%s calls %s and reports a full disk", async (method, libraryMethod, args) => {
  mockStorage[libraryMethod].mockRejectedValue(
    new Error("Error code: 13, message: database or disk is full"),
  );
  await expect(createKeyValueStore("app")[method](...args)).rejects.toThrow(StorageFullError);
  expect(mockStorage[libraryMethod]).toHaveBeenCalledWith(...args);
});
