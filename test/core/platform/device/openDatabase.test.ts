import { mkdir } from "@dr.pogodin/react-native-fs";
import { open } from "@op-engineering/op-sqlite";
import { Platform } from "react-native";

import { openDatabase } from "../../../../src/core/platform/device/openDatabase";

jest.mock("@dr.pogodin/react-native-fs", () => ({ mkdir: jest.fn() }));
jest.mock("@op-engineering/op-sqlite", () => ({
  ANDROID_DATABASE_PATH: "/databases/",
  IOS_LIBRARY_PATH: "/Library",
  open: jest.fn(() => ({
    executeSync: (statement, parameters) => ({
      rows: [{ statement, parameters }],
    }),
  })),
}));

it.each([
  ["android", "/databases/"],
  ["ios", "/Library/Records"],
])("opens the database on %s in %s", async (platform, location) => {
  jest.replaceProperty(Platform, "OS", platform);

  await openDatabase();

  expect(open).toHaveBeenLastCalledWith({ name: "tocki.sqlite", location });
});

it("excludes the iOS directory from backups", async () => {
  jest.replaceProperty(Platform, "OS", "ios");

  await openDatabase();

  expect(mkdir).toHaveBeenLastCalledWith("/Library/Records", {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it("binds parameters and returns the rows", async () => {
  const database = await openDatabase();

  expect(database.executeSql("SELECT ?", [1])).toEqual([
    { statement: "SELECT ?", parameters: [1] },
  ]);
});
