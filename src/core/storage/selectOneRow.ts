import type { SqlDatabase, SqlValue } from "../platform/types";

/** Runs a `statement` that always yields a row, such as an aggregate. */
export function selectOneRow<Row>(
  database: SqlDatabase,
  statement: string,
  parameters?: SqlValue[],
): Row {
  const [row] = database.executeSql<Row>(statement, parameters);
  if (!row) {
    throw new Error(`Expected 1 row, received 0 for statement: ${statement}`);
  }
  return row;
}
