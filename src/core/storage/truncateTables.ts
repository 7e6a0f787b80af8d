import type { SqlDatabase } from "../platform/types";

type TableName = "attempts" | "problem_sets" | "problems" | "responses";

/**
 * Empties tables by dropping and recreating them; call it in a transaction.
 * With foreign keys on, DELETE updates every index row by row, which would
 * block the JavaScript thread for seconds on a long history.
 *
 * @param tableNames Each table must precede the tables that it references.
 */
export function truncateTables(
  database: SqlDatabase,
  tableNames: TableName[],
): void {
  const definitions = tableNames.flatMap((tableName) =>
    database.executeSql<{ sql: string }>(
      `SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND sql IS NOT NULL
       ORDER BY type = 'table' DESC`,
      [tableName],
    ),
  );
  tableNames.forEach((tableName) =>
    database.executeSql(`DROP TABLE ${tableName}`),
  );
  definitions.forEach(({ sql }) => database.executeSql(sql));
}
