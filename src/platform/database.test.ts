import { setPlatform } from "../../test/native-platform";
import { open } from "@op-engineering/op-sqlite";
import { StorageFullError } from "../core/errors";
import { openDatabase } from "./database";

const mockConnection = {
  execute: jest.fn(async () => ({ rows: [{ id: "a" }] })),
  executeBatch: jest.fn(async () => ({})),
};

jest.mock("@op-engineering/op-sqlite", () => ({ open: jest.fn(() => mockConnection) }));

test.each([
  ["ios", "/app/Library/Application Support/databases"],
  ["android", "/app/files/databases"],
] as const)("opens the database in the data directory on %s", async (os, location) => {
  setPlatform(os);
  await openDatabase("user");
  expect(open).toHaveBeenCalledWith({ name: "user", location });
});

test("enforces foreign keys", async () => {
  await openDatabase("user");
  expect(mockConnection.execute).toHaveBeenCalledWith("PRAGMA foreign_keys = ON");
});

test("queryRows binds the parameters and returns the rows", async () => {
  const database = await openDatabase("user");
  expect(await database.queryRows("SELECT ?", ["a"])).toEqual([{ id: "a" }]);
  expect(mockConnection.execute).toHaveBeenLastCalledWith("SELECT ?", ["a"]);
});

test("executeBatch passes all statements in one native transaction", async () => {
  const database = await openDatabase("user");
  await database.executeBatch([{ sql: "A" }, { sql: "B", parameters: [null, 1] }]);
  expect(mockConnection.executeBatch).toHaveBeenCalledWith([
    ["A", []],
    ["B", [null, 1]],
  ]);
});

test("an empty batch does not reach the library, which would reject it", async () => {
  await (await openDatabase("user")).executeBatch([]);
  expect(mockConnection.executeBatch).not.toHaveBeenCalled();
});

test("SQLITE_FULL becomes StorageFullError", async () => {
  mockConnection.executeBatch.mockRejectedValueOnce(new Error("database or disk is full"));
  const database = await openDatabase("user");
  await expect(database.executeBatch([{ sql: "A" }])).rejects.toThrow(StorageFullError);
});
