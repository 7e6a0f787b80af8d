import { mkdir } from "@dr.pogodin/react-native-fs";
import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  open,
} from "@op-engineering/op-sqlite";
import { Platform } from "react-native";

import type { SqlDatabase, SqlValue } from "../types";

const DATABASE_FILE_NAME = "tocki.sqlite";

async function prepareDatabaseDirectory(): Promise<string> {
  if (Platform.OS === "android") {
    // The manifest's backup rules exclude this directory.
    return ANDROID_DATABASE_PATH;
  }
  const directory = `${IOS_LIBRARY_PATH}/Records`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  return directory;
}

export async function openDatabase(): Promise<SqlDatabase> {
  const connection = open({
    name: DATABASE_FILE_NAME,
    location: await prepareDatabaseDirectory(),
  });
  return {
    executeSql: <Row>(statement: string, parameters: SqlValue[] = []) =>
      connection.executeSync(statement, parameters).rows as Row[],
  };
}
